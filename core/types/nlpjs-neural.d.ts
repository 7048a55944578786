declare module '@nlpjs/neural' {
  type Vector = Record<string, number>;

  export class NeuralNetwork {
    constructor(settings: { iterations: number; learningRate: number; momentum: number; alpha: number });
    train(corpus: { input: Vector; output: Vector }[]): void;
    /** A score from 0 to about 1 for each output. */
    run(input: Vector): Vector;
  }
}
