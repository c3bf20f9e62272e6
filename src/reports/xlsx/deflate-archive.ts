import { Unzip, Zip, ZipDeflate } from 'fflate';
import { createTimeSlicer } from '../../domain/progress';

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
      unzip.push(result.value);
      yield* outputChunks.splice(0);
      if (slicer.isExpired()) await slicer.yieldToEventLoop();
    }
  } finally {
    await reader.cancel();
  }
  unzip.push(new Uint8Array(), true);
  zip.end();
  yield* outputChunks;
}
