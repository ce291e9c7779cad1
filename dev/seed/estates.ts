import type { EstateInput } from '../../server/dev/back-office/residents';

export const WILLOW_CREEK: EstateInput = {
  name: 'Willow Creek Estate',
  securityPhone: '011 555 0142',
  timezone: 'Africa/Johannesburg',
  currency: 'ZAR',
  officePhone: '011 555 0100',
  officeEmail: 'office@willowcreek.example',
  bankName: 'Highveld Bank',
  bankAccountName: 'Willow Creek HOA',
  bankAccountNumber: '6200 1234 567',
  bankBranchCode: '250 655',
};

export const HARBOUR_VIEW: EstateInput = {
  name: 'Harbour View',
  securityPhone: '020 7946 0321',
  timezone: 'Europe/London',
  currency: 'GBP',
  officeEmail: 'office@harbourview.example',
};
