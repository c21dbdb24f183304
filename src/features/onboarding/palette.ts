/** The colours of the guide's drawings, which stand on the dawn sky in both themes. */
export const palette = {
  skin: "#F3CBA8",
  skinShade: "#E2B08C",
  hair: "#14132E",
  jacket: "#E4E2F7",
  sleeve: "#FAF7F2",
  trousers: "#B4B1DA",
  fold: "#9591C4",
  cushion: "#C98A3E",
  cushionShade: "#A2692C",
  watchCase: "#12121C",
};
