import { JSONParser, type ParsedTokenInfo, TokenType } from '@streamparser/json';

import { BackupError } from './BackupError';
import { BYTES_PER_MEGABYTE, MAX_NESTING_DEPTH, MAX_VALUE_MEGABYTES } from './backupFormat';
import { type Collection, COLLECTIONS } from '../journal/limits';

// Holds the longest note whole. Decoding a string in pieces drops a U+FEFF that starts a piece.
const STRING_BUFFER_BYTE_LENGTH = 64 * 1024;
const HEADER_FIELDS = ['format', 'version', 'settings'] as const;

export type HeaderField = (typeof HEADER_FIELDS)[number];

export type BackupEvent =
  | { type: 'header'; field: HeaderField; value: unknown }
  | { type: 'collectionStart'; collection: Collection }
  | { type: 'record'; collection: Collection; value: unknown };

export interface BackupStream {
  /** Returns the header fields and records that `chunk` completes. */
  parseChunk(chunk: Uint8Array): BackupEvent[];
  assertComplete(): void;
}

/** Splits a backup's bytes into unvalidated values, enforcing the size and nesting limits. */
export function createBackupStream(): BackupStream {
  const paths = [
    ...HEADER_FIELDS.map((field) => `$.${field}`),
    ...COLLECTIONS.map((collection) => `$.${collection}.*`),
  ];
  const parser = new JSONParser({
    paths,
    keepStack: false,
    stringBufferSize: STRING_BUFFER_BYTE_LENGTH,
  });
  let events: BackupEvent[] = [];
  let depth = 0;
  let lastTopLevelString: unknown = null;
  let byteCountSinceLastEvent = 0;

  parser.onToken = ({ token, value }: ParsedTokenInfo) => {
    if (token === TokenType.STRING && depth === 1) {
      lastTopLevelString = value;
    } else if (token === TokenType.RIGHT_BRACE || token === TokenType.RIGHT_BRACKET) {
      depth -= 1;
    } else if (token === TokenType.LEFT_BRACE || token === TokenType.LEFT_BRACKET) {
      depth += 1;
      if (depth > MAX_NESTING_DEPTH) {
        throw new BackupError({ code: 'nestingTooDeep' });
      }
    }
    // An empty array emits no value, so only its token distinguishes it from a missing one.
    if (token === TokenType.LEFT_BRACKET && depth === 2) {
      const collection = COLLECTIONS.find((name) => name === lastTopLevelString);
      if (collection) {
        events.push({ type: 'collectionStart', collection });
      }
    }
  };

  parser.onValue = ({ key, stack, value }) => {
    const collection = COLLECTIONS.find((name) => name === stack[1]?.key);
    const field = HEADER_FIELDS.find((name) => name === key);
    if (collection) {
      events.push({ type: 'record', collection, value });
    } else if (field) {
      events.push({ type: 'header', field, value });
    }
  };

  parser.onError = (error) => {
    throw error instanceof BackupError ? error : new BackupError({ code: 'notJson' });
  };

  return {
    parseChunk(chunk) {
      events = [];
      parser.write(chunk);
      byteCountSinceLastEvent = events.length > 0 ? 0 : byteCountSinceLastEvent + chunk.length;
      if (byteCountSinceLastEvent > MAX_VALUE_MEGABYTES * BYTES_PER_MEGABYTE) {
        throw new BackupError({ code: 'valueTooLarge' });
      }
      return events;
    },
    assertComplete() {
      if (!parser.isEnded) {
        throw new BackupError({ code: depth > 0 ? 'truncated' : 'notJson' });
      }
    },
  };
}
