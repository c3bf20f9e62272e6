import * as z from 'zod';

// This module runs before any schema is created. The content security policy forbids zod's `new Function`.
z.config({ jitless: true });

// The input rules call `toWellFormed`, which is missing before Safari 16.4 and Chrome 111.
// eslint-disable-next-line no-extend-native
String.prototype.toWellFormed ??= function (this: string): string {
  return this.replace(/\p{Surrogate}/gu, '\uFFFD');
};
