import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { createOpenApiDocument } from '../src/http/openApi';
import { routes } from '../src/routes';

writeFileSync(path.join(__dirname, '../openapi.json'), `${JSON.stringify(createOpenApiDocument(routes), null, 2)}\n`);
