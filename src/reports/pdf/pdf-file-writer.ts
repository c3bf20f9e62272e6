import {
  CharCodes,
  PDFCrossRefSection,
  PDFTrailer,
  PDFTrailerDict,
  type PDFContext,
  type PDFObject,
  type PDFRef,
} from '@cantoo/pdf-lib';
import { concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';

/** Each method returns the next bytes of the file. */
interface PdfFileWriter {
  /** Serializes the objects of the context and deletes them from it, except `openRef`, which may still change. */
  flushObjects(openRef?: PDFRef): Uint8Array;
  finishFile(): Uint8Array;
}

function serializeLine(part: Pick<PDFObject, 'sizeInBytes' | 'copyBytesInto'>): Uint8Array {
  const bytes = new Uint8Array(part.sizeInBytes() + 1);
  bytes[part.copyBytesInto(bytes, 0)] = CharCodes.Newline;
  return bytes;
}

/** Streams a document. `PDFDocument.save` needs all objects and a copy of the whole file in memory at once. */
export function createPdfFileWriter(context: PDFContext): PdfFileWriter {
  const offsetsByRef = new Map<PDFRef, number>();
  const pendingParts: Uint8Array[] = [];
  let byteCount = 0;

  function appendBytes(bytes: Uint8Array): void {
    pendingParts.push(bytes);
    byteCount += bytes.length;
  }

  function appendObjects(openRef?: PDFRef): void {
    for (const [ref, object] of context.enumerateIndirectObjects()) {
      if (ref === openRef) continue;
      offsetsByRef.set(ref, byteCount);
      const objectHeader = `${ref.objectNumber} ${ref.generationNumber} obj\n`;
      appendBytes(concatBytes(utf8ToBytes(objectHeader), serializeLine(object), utf8ToBytes('endobj\n')));
      context.delete(ref);
    }
  }

  appendBytes(serializeLine(context.header));
  return {
    flushObjects(openRef) {
      appendObjects(openRef);
      return concatBytes(...pendingParts.splice(0));
    },
    finishFile() {
      appendObjects();
      const crossReferences = PDFCrossRefSection.create();
      const sortedOffsets = [...offsetsByRef].sort(
        ([first], [second]) => first.objectNumber - second.objectNumber,
      );
      for (const [ref, offset] of sortedOffsets) crossReferences.addEntry(ref, offset);
      const { Root, Info } = context.trailerInfo;
      const trailerParts = [
        crossReferences,
        PDFTrailerDict.of(context.obj({ Size: context.largestObjectNumber + 1, Root, Info })),
        PDFTrailer.forLastCrossRefSectionOffset(byteCount),
      ];
      return concatBytes(...pendingParts.splice(0), ...trailerParts.map(serializeLine));
    },
  };
}
