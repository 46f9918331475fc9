/** The name that goes to a shop or an optician. */
export const printedName = ({fullName, name}) => fullName ?? name;
