// What the firmware uses of Moddable SDK 10.1 and @moddable/typings lacks.

/** The XS compiler replaces this call with the C function of that name. */
declare function native<Signature>(functionName: string): Signature;

interface ArrayBufferConstructor {
  fromString(text: string): ArrayBuffer;
}

declare module 'mc/config' {
  import type { BoardIdentity } from '@tinwire/device-runtime';

  /** `publicKey` is a DER SubjectPublicKeyInfo in hexadecimal. */
  const config: BoardIdentity & { publicKey: string };
  export default config;
}

declare module 'embedded:crypt/digest' {
  export default class Digest {
    constructor(options: { algorithm: 'SHA-256' });
    write(bytes: Uint8Array): void;
    read(): ArrayBuffer;
    close(): void;
  }
}

declare module 'embedded:crypt/key' {
  export default class Key {
    constructor(options: { algorithm: 'EC'; format: 'spki'; data: Uint8Array });
  }
}

declare module 'embedded:crypt/signature' {
  import type Key from 'embedded:crypt/key';

  export default class Signature {
    constructor(options: { algorithm: 'ECDSA'; key: Key });
    verify(digest: Uint8Array, signature: Uint8Array): boolean;
    close(): void;
  }
}

declare module 'embedded:io/i2c' {
  /** A transfer throws when the part does not acknowledge. */
  export default class I2C {
    constructor(options: { data: number; clock: number; hz: number; address: number });
    read(byteLength: number): ArrayBuffer;
    /** With no bytes it probes the address, and returns 1 instead of throwing. */
    write(bytes: Uint8Array): 1 | undefined;
    writeRead(bytes: Uint8Array, byteLength: number): ArrayBuffer;
    close(): void;
  }
}

declare module 'embedded:network/interface/wifi' {
  interface AccessPoint {
    SSID: string;
    RSSI: number;
    security: string;
  }

  export default class WiFi {
    constructor(options: { onChanged: () => void });
    readonly connection: number;
    readonly RSSI: number | undefined;
    scan(options: { onFound: (accessPoint: AccessPoint) => void; onComplete: () => void }): void;
    connect(options: { SSID: string; password: string }): void;
    disconnect(): void;
  }
}

declare module 'embedded:storage/files' {
  interface Status {
    /** Undefined for a path that does not exist. */
    size?: number;
  }

  export type FileMode = 'r' | 'r+' | 'w';

  export interface File {
    read(bytes: Uint8Array, position: number): number;
    write(bytes: Uint8Array, position: number): void;
    flush(): void;
    close(): void;
  }

  export interface Directory {
    openFile(options: { path: string; mode: FileMode }): File;
    status(path: string): Status;
    scan(path: string): Iterable<string>;
    move(path: string, newPath: string): void;
    delete(path: string): boolean;
  }
}

declare module 'embedded:storage/flash' {
  export interface Partition {
    status(): { size: number };
  }

  const flash: { open(options: { path: 'nextota' }): Partition };
  export default flash;
}

declare module 'embedded:storage/key-value' {
  interface Domain {
    read(key: string): ArrayBuffer | undefined;
    write(key: string, bytes: Uint8Array): void;
    delete(key: string): void;
  }

  const keyValue: { open(options: { path: string; format: 'buffer' }): Domain };
  export default keyValue;
}

declare module 'embedded:update' {
  import type { Partition } from 'embedded:storage/flash';

  export interface Update {
    write(bytes: Uint8Array): void;
    /** Validates the image and selects it for the next boot, or throws. */
    complete(): void;
    close(): void;
  }

  const update: { open(options: { partition: Partition }): Update };
  export default update;
}

declare module 'onewire' {
  export default class OneWire {
    constructor(options: { pin: number });
    reset(): boolean;
    search(): ArrayBuffer[];
    write(byte: number): void;
    read(byteLength: number): ArrayBuffer;
    close(): void;
  }
}
