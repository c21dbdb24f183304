/** A response body that PostgreSQL has serialised. A route sends it without parsing it again. */
export class JsonText {
  readonly text: string;

  constructor(text: string) {
    this.text = text;
  }
}
