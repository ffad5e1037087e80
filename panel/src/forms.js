/** An antd rule from a zod schema, so that a form and the server check the same thing. */
export const ruleOf = (schema) => ({
  async validator(_rule, value = '') {
    const { error } = schema.safeParse(value);
    if (error) throw new Error(error.issues[0].message);
  },
});

/** The same for a field that may be left empty. */
export const optionalRuleOf = (schema) => ({
  validator: async (rule, value) => value && ruleOf(schema).validator(rule, value),
});

/** Puts a refusal's messages beside the fields that it names, and tells whether it named any. */
export function showFieldErrors(form, { fields = {} }) {
  const shown = form.getFieldsValue();
  const wrong = Object.entries(fields)
    .map(([path, message]) => ({ name: path.split('.')[0], errors: [message] }))
    .filter(({ name }) => name in shown);
  form.setFields(wrong);
  return wrong.length > 0;
}
