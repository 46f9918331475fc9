/** drawFace's options for the card's sweep: a card that lies back on the forehead, and pixels enough for arm's length. */
export const WITH_CARD = {card: {aheadMm: 9, y: -44, pitch: 18}, width: 1440, height: 1920};

export const SWEEP_MM = {near: 250, far: 450};
