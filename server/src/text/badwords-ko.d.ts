declare module "badwords-ko" {
  export default class Filter {
    constructor(options?: { exclude?: string[] });
    isProfane(text: string): boolean;
  }
}
