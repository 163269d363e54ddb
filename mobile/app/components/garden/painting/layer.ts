/** One SVG path. All shapes of one colour share a layer, so a page needs a fixed, small number of nodes. */
export interface Layer {
  readonly name: string;
  readonly path: string;
  readonly fill?: string;
  readonly stroke?: string;
  readonly strokeWidth?: number;
  readonly opacity?: number;
  /** Fades the fill to transparent towards the bottom of the path. */
  readonly fades?: boolean;
}
