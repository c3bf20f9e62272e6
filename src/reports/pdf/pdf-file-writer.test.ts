import { PDFDocument } from '@cantoo/pdf-lib';
import { expect, test } from 'vitest';
import { createPdfFileWriter } from './pdf-file-writer';

// PDF readers silently repair wrong offsets, so reading the pages would not detect them.
test('flushed objects are released, and the cross-reference table has the offset of each', async () => {
  const { context } = await PDFDocument.create();
  const writer = createPdfFileWriter(context);
  const openRef = context.register(context.obj([]));
  const reservedRef = context.nextRef();
  context.register(context.stream(Uint8Array.of(0xff, 0x0a)));
  const firstBytes = writer.flushObjects(openRef);
  expect(context.enumerateIndirectObjects().map(([ref]) => ref)).toEqual([openRef]);
  context.assign(reservedRef, context.stream('reserved'));

  const file = Buffer.concat([firstBytes, writer.finishFile()]).toString('latin1');

  const table = file.slice(Number(/startxref\n(\d+)\n%%EOF\n$/.exec(file)[1]));
  const objectCount = context.largestObjectNumber;
  expect(file).toMatch(/^%PDF-1\.7\n/);
  expect(table).toMatch(new RegExp(`^xref\n0 ${objectCount + 1}\n.*/Size ${objectCount + 1}\n`, 's'));
  expect(
    table.match(/\d{10}(?= 00000 n)/g).map((offset) => file.slice(Number(offset)).split('\n')[0]),
  ).toEqual(Array.from({ length: objectCount }, (_, index) => `${index + 1} 0 obj`));
});
