export const domainOf = (email) => email.slice(email.lastIndexOf('@') + 1);

/** name+anything@domain is name@domain's mail. */
export const withoutTag = (email) => email.replace(/\+[^@]*(?=@)/, '');
