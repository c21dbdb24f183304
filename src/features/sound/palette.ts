/** The jade player card, which is the same in both themes. */
export const playerColors = {
  gradient: ["#16332E", "#2B6E62"],
  text: "#FFFFFF",
  secondaryText: "#D8EDE6",
  ring: "#8FD3C3",
  track: "#478075",
  button: "#FFFFFF",
  onButton: "#16332E",
};
