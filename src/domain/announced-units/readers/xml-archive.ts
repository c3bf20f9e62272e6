import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { Unzip, UnzipInflate, unzipSync } from 'fflate';
import { SaxesParser } from 'saxes';
import { createTimeSlicer, type ProgressOptions } from '../../progress';
import { enforceImportLimit } from '../import-limits';

/** Deflate expands at most 1,032 times, so one step inflates at most about 1 MiB. */
const PACKED_CHUNK_SIZE = 1024;
/** The parser slices only within a chunk, which bounds what Hermes copies. */
const XML_CHUNK_SIZE = 8192;

export type XmlAttributes = Partial<Record<string, string>>;

/** Element names have no namespace prefix. */
export interface XmlHandler {
  onOpenTag?: (name: string, attributes: XmlAttributes) => void;
  /** `text` is the content of an element without children. */
  onCloseTag?: (name: string, text: string) => void;
}

function removePrefix(name: string): string {
  return name.slice(name.indexOf(':') + 1);
}

function createXmlWriter({ onOpenTag, onCloseTag }: XmlHandler): (bytes: Uint8Array | null) => void {
  const decoder = new TextDecoder();
  const parser = new SaxesParser({ xmlns: false, position: false });
  let text = '';
  parser.on('opentag', ({ name, attributes }) => {
    text = '';
    onOpenTag?.(removePrefix(name), attributes);
  });
  parser.on('text', (content) => (text += content));
  parser.on('cdata', (content) => (text += content));
  parser.on('closetag', ({ name }) => onCloseTag?.(removePrefix(name), text));
  return (bytes) => void (bytes ? parser.write(decoder.decode(bytes, { stream: true })) : parser.close());
}

/** Reads only the central directory. Throws for a truncated archive, and if `paths` declare too many bytes. */
function validateArchive(bytes: Uint8Array, paths: ReadonlySet<string>): void {
  let unpackedSize = 0;
  unzipSync(bytes, {
    filter({ name, originalSize }) {
      if (paths.has(name.toLowerCase()))
        enforceImportLimit('import_unpacked_too_large', (unpackedSize += originalSize));
      return false;
    },
  });
}

/** Streams the ZIP entries that have a handler through it, in the order of the archive. Paths are in lower case. */
export async function parseXmlEntries(
  bytes: Uint8Array,
  handlerByPath: ReadonlyMap<string, XmlHandler>,
  { signal, onProgress }: ProgressOptions,
): Promise<void> {
  const slicer = createTimeSlicer(signal);
  const unreadPaths = new Set(handlerByPath.keys());
  validateArchive(bytes, unreadPaths);
  const pendingWrites: (() => void)[] = [];
  let unpackedSize = 0;
  const archive = new Unzip((entry) => {
    const path = entry.name.toLowerCase();
    const handler = handlerByPath.get(path);
    if (!handler) return;
    const writeXml = createXmlWriter(handler);
    entry.ondata = (error, data, isFinal) => {
      if (error) throw error;
      enforceImportLimit('import_unpacked_too_large', (unpackedSize += data.length));
      for (let offset = 0; offset < data.length; offset += XML_CHUNK_SIZE)
        pendingWrites.push(() => writeXml(data.subarray(offset, offset + XML_CHUNK_SIZE)));
      if (isFinal && unreadPaths.delete(path)) pendingWrites.push(() => writeXml(null));
    };
    entry.start();
  });
  archive.register(UnzipInflate);

  for (let offset = 0; unreadPaths.size > 0; offset += PACKED_CHUNK_SIZE) {
    if (offset >= bytes.length) throw new Error(`Archive lacks the entries ${[...unreadPaths].join(', ')}`);
    const endOffset = offset + PACKED_CHUNK_SIZE;
    archive.push(bytes.subarray(offset, endOffset), endOffset >= bytes.length);
    do {
      pendingWrites.shift()?.();
      if (!slicer.isExpired()) continue;
      onProgress?.(offset / bytes.length);
      await slicer.yieldToEventLoop();
    } while (pendingWrites.length > 0);
  }
}
