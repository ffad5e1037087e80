export const domainOf = (email) => email.slice(email.lastIndexOf('@') + 1);
