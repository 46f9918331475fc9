/** Its calls are the effects that the phone played. */
export const trigger = jest.fn();

export default {trigger};
