/** The colours of the guide's drawings, which stand on the dawn sky in both themes. */
export const palette = {
  skin: "#F3CBA8",
  skinShade: "#DDA884",
  hair: "#14132E",
  jacket: "#E4E2F7",
  sleeve: "#FAF7F2",
  trousers: "#B4B1DA",
  fold: "#9591C4",
  cushion: "#E0A030",
  cushionShade: "#B97C1C",
  watchCase: "#12121C",
};
