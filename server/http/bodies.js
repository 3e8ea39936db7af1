import { isUtf8 } from 'node:buffer';
import { invalid } from '../errors.js';

// JSON is parsed only once the request is authenticated and admitted.
export class UnparsedJson {
  #bytes;
  #parser;

  constructor(bytes, parser) {
    this.#bytes = bytes;
    this.#parser = parser;
    this.size = bytes.length;
  }

  parse() {
    if (!isUtf8(this.#bytes)) throw invalid('Send the body as UTF-8');
    let outcome;
    this.#parser(null, String(this.#bytes), (...given) => (outcome = given));
    const [error, value] = outcome;
    if (error) throw error;
    return value;
  }
}

export function keepBodiesUnparsed(app) {
  const parser = app.getDefaultJsonParser('error', 'error');
  const asBytes = { parseAs: 'buffer' };
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('application/json', asBytes, (_, bytes, done) =>
    done(null, new UnparsedJson(bytes, parser)),
  );
  // Uploads arrive as bytes, whatever their type says.
  app.addContentTypeParser('*', asBytes, (_, bytes, done) => done(null, bytes));
}
