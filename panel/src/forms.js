/** An antd rule from a zod schema, so that a form and the server check the same thing. */
export const ruleOf = (schema) => ({
  async validator(_rule, value = '') {
    const { error } = schema.safeParse(value);
    if (error) throw new Error(error.issues[0].message);
  },
});

/** Puts a refusal's messages beside the fields that it names. */
export const showFieldErrors = (form, { fields = {} }) =>
  form.setFields(Object.entries(fields).map(([name, message]) => ({ name, errors: [message] })));
