/// <reference types="nativewind/types" />

// The package's own declaration of this entry is empty.
declare module 'nativewind/preset';
