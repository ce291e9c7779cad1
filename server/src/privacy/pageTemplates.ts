import { compilePage } from './pageLayout';

export const renderFormPage = compilePage<{ email?: string; errorMessage?: string }>(
  'Delete your data',
  `
  {{#if errorMessage}}<p role="alert">{{errorMessage}}</p>{{/if}}
  <p>You don't need the app for this. Your estate office completes the deletion within 30 days.</p>
  <dl>
    <dt>What is deleted</dt>
    <dd>Your account, your issues with their comments and photos, and your SOS alerts with their locations.</dd>
    <dt>What the estate keeps</dt>
    <dd>Statements and levies. They belong to the property, and anything owed is still owed.</dd>
    <dt>What ends</dt>
    <dd>Your access to the app, SOS included.</dd>
  </dl>
  <form method="post">
    <label>Email
      <input name="email" type="text" inputmode="email" value="{{email}}" maxlength="254" required
        autocomplete="username" autocapitalize="none" spellcheck="false">
    </label>
    <label>Password
      <input name="password" type="password" maxlength="1024" required autocomplete="current-password">
    </label>
    <button>Request deletion</button>
  </form>
  <p>Forgot your password? Your estate office can record the request for you.</p>`,
);

export const renderReceiptPage = compilePage<{ reference: number; dueDate: string }>(
  'Your request is with the estate',
  `
  <p>Keep the reference below. We don't send an email.</p>
  <dl>
    <dt>Reference</dt>
    <dd>{{reference}}</dd>
    <dt>Due by</dt>
    <dd>{{dueDate}}</dd>
  </dl>
  <p>Once your data is deleted, your email and password stop working. Ask your estate office if it is not done by then.</p>
  <p>Changed your mind? Cancel the request in the app's Settings, or tell your estate office.</p>`,
);
