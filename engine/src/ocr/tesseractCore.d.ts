// The package has no types. These cover the calls that runTesseract.ts makes.
declare module "tesseract.js-core/*" {
  export interface TessBaseApi {
    Init(dataPath: null, language: string, engineMode: number): number;
    SetVariable(name: string, value: string): boolean;
    /** Reads the image at /input. */
    SetImageFile(): number;
    Recognize(monitor: null): number;
    GetJSONText(): string;
    Clear(): void;
  }

  export interface TesseractCore {
    TessBaseAPI: new () => TessBaseApi;
    FS: {
      writeFile(path: string, bytes: Uint8Array): void;
      unlink(path: string): void;
    };
  }

  export default function createCore(options: object): Promise<TesseractCore>;
}
