import openApiDocument from '../../server/openapi.json';
import { MAX_LENGTHS, MIN_TITLE_LENGTH } from './reportRules';

it("has the text limits of the server's openapi.json", () => {
  const { NewIssue, NewComment } = openApiDocument.components.schemas;

  expect({ ...NewIssue.properties, ...NewComment.properties }).toMatchObject({
    title: { minLength: MIN_TITLE_LENGTH, maxLength: MAX_LENGTHS.title },
    commonArea: { maxLength: MAX_LENGTHS.commonArea },
    description: { maxLength: MAX_LENGTHS.description },
    text: { maxLength: MAX_LENGTHS.comment },
  });
});
