import { Unzip, Zip, ZipDeflate } from 'fflate';
import { createTimeSlicer } from '../../domain/progress';

/** Takes about one time slice to compress without a JIT compiler. */
const SLICE_BYTE_COUNT = 24 * 1024;

/** Compresses the stored entries of a streamed ZIP archive. The XLSX writer needs `CompressionStream`, which Hermes lacks. */
export async function* deflateArchive(
  archive: ReadableStream<Uint8Array>,
  signal?: AbortSignal,
): AsyncGenerator<Uint8Array> {
  const outputChunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    outputChunks.push(chunk);
  });
  const unzip = new Unzip((source) => {
    const target = new ZipDeflate(source.name, { level: 1 });
    zip.add(target);
    source.ondata = (error, chunk, isFinal) => {
      if (error) throw error;
      target.push(chunk, isFinal);
    };
    source.start();
  });
  const slicer = createTimeSlicer(signal);
  const reader = archive.getReader();
  try {
    for (let result = await reader.read(); !result.done; result = await reader.read()) {
      for (let offset = 0; offset < result.value.length; offset += SLICE_BYTE_COUNT) {
        unzip.push(result.value.subarray(offset, offset + SLICE_BYTE_COUNT));
        if (slicer.isExpired()) await slicer.yieldToEventLoop();
      }
      yield* outputChunks.splice(0);
    }
  } finally {
    await reader.cancel();
  }
  unzip.push(new Uint8Array(), true);
  zip.end();
  yield* outputChunks;
}
