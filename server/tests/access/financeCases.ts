import { insertStatement } from '../../dev/back-office/finances';
import { attachStatementPdf } from '../../dev/back-office/statementPdf';
import { backOffice } from '../support/testServer';
import type { AccessCase, AccessCases } from './accessCase';

function createStatementCase(pathSuffix: string): AccessCase {
  return async ({ propertyId }) => {
    const id = await insertStatement(backOffice, { propertyId, periodStart: '2026-12-01', periodEnd: '2026-12-31' });
    await attachStatementPdf(backOffice, id);
    return (client) => client.get(`/statements/${id}${pathSuffix}`);
  };
}

function createListCase(path: string): AccessCase {
  return async (owner) => (client) => client.get(path).query({ propertyId: owner.propertyId });
}

export const financeCases: AccessCases = {
  getAccount: async (owner) => (client) => client.get(`/properties/${owner.propertyId}/account`),
  listLevies: createListCase('/levies'),
  listStatements: createListCase('/statements'),
  getStatement: createStatementCase(''),
  listStatementLines: createStatementCase('/lines'),
  getStatementPdf: createStatementCase('/pdf'),
};
