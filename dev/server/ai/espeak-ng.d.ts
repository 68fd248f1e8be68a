declare module "@echogarden/espeak-ng-emscripten" {
  export type EspeakWorker = {
    set_voice(name: string): void;
    set_rate(wordsPerMinute: number): void;
    synthesize(text: string, onSamples: (samples: Int16Array | undefined) => void): void;
  };

  export default function loadEspeak(): Promise<{ eSpeakNGWorker: new () => EspeakWorker }>;
}
