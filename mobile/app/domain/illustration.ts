/** A bundled bitmap. `source` is the value that Metro gives to a required image file. */
export interface BundledImage {
  readonly source: number;
  readonly width: number;
  readonly height: number;
}

export interface Illustration {
  /** The whole cut-out, at most 1000 px on its longer side, on a transparent background. */
  readonly detail: BundledImage;
  /** The main bird without its scenery, at most 400 px on its longer side, on a transparent background. */
  readonly thumbnail: BundledImage;
  /** The point of `thumbnail` that rests on a branch, as fractions of its width and height. */
  readonly anchor: { readonly x: number; readonly y: number };
  /** Key of the `SourceWork` that the illustration was cut from. */
  readonly sourceWorkId: string;
}

export interface SourceWork {
  /** Short credit, such as `Gould`. */
  readonly id: string;
  readonly artist: string;
  readonly title: string;
  /** The work's full entry in the attribution file, as plain text. */
  readonly attribution: string;
}
