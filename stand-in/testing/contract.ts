import Ajv from 'ajv/dist/2020';
import addFormats from 'ajv-formats';
import assert from 'node:assert/strict';
import {readFileSync} from 'node:fs';
import path from 'node:path';
import {parse} from 'yaml';

interface Documented {
  $ref?: string;
  content?: Record<string, {schema?: object}>;
}

interface Contract {
  paths: Record<
    string,
    Record<string, {responses: Record<string, Documented>}>
  >;
  components: {responses: Record<string, Documented>};
}

export const contract: Contract = parse(
  readFileSync(path.join(__dirname, '../../docs/openapi.yaml'), 'utf8'),
);

const ajv = addFormats(new Ajv({strict: false}));

/** The addresses inside a stream are the server's own affair. */
const STREAM = /^\/cameras\/[^/]+\/(live[./]|source\/|playback\/)/;

/** Throws unless the OpenAPI file allows this reply. */
export function checkReply(method: string, response: Response, body: Buffer) {
  const {pathname} = new URL(response.url);
  if (STREAM.test(pathname)) {
    return;
  }
  const template = pathname.replace(/^\/(sites|cameras)\/[^/]+/, '/$1/{id}');
  const responses =
    contract.paths[template]?.[method.toLowerCase()]?.responses ?? {};
  const listed =
    responses[response.status] ?? responses[response.ok ? '2XX' : 'default'];
  assert(listed, `${method} ${template} may not answer ${response.status}`);
  const {content} =
    contract.components.responses[path.basename(listed.$ref ?? '')] ?? listed;
  if (!content) {
    assert.equal(body.length, 0);
    return;
  }
  const type = response.headers.get('content-type')?.split(';')[0] ?? '';
  assert(type in content, `${method} ${template} may not answer with ${type}`);
  const schema = content[type]?.schema;
  if (schema) {
    assert(
      ajv.validate(
        {...schema, components: contract.components},
        JSON.parse(body.toString()),
      ),
      ajv.errorsText(),
    );
  }
}
