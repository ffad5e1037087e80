import { Alert, App, Button, Drawer, Form } from 'antd';
import { useId, useState } from 'react';
import { showFieldErrors } from '../forms.js';
import { useToast } from '../useToast.js';

/**
 * A right-hand drawer around a form; draw it only while it is wanted. `onSave(values)` gives a
 * promise. A refusal keeps the drawer open with what was typed; a success shows `saved` and closes it.
 */
export function FormDrawer({
  title,
  action = 'Kaydet',
  saved = 'Kaydedildi',
  form: ownForm,
  initialValues,
  onSave,
  onClose,
  children,
}) {
  const { modal } = App.useApp();
  const toast = useToast();
  const [form] = Form.useForm(ownForm);
  const formId = useId();
  const [open, setOpen] = useState(true);
  const [saving, setSaving] = useState(false);
  const [problem, setProblem] = useState(null);

  async function save(values) {
    setSaving(true);
    setProblem(null);
    try {
      await onSave(values);
      if (saved) toast.show(saved);
      setOpen(false);
    } catch (refusal) {
      if (!showFieldErrors(form, refusal)) setProblem(refusal.message);
      setSaving(false);
    }
  }

  function leave() {
    if (!form.isFieldsTouched()) return setOpen(false);
    return modal.confirm({
      icon: null,
      title: 'Kaydetmeden çıkılsın mı?',
      content: 'Yaptığınız değişiklikler kaybolur.',
      okText: 'Çık',
      cancelText: 'Düzenlemeye dön',
      onOk: () => setOpen(false),
    });
  }

  const footer = (
    <div className="flex flex-wrap justify-end gap-2 py-1">
      {problem && <Alert className="w-full" type="error" showIcon title={problem} />}
      <Button onClick={leave}>Vazgeç</Button>
      <Button type="primary" htmlType="submit" form={formId} loading={saving}>
        {action}
      </Button>
    </div>
  );

  return (
    <Drawer
      title={title}
      size={460}
      open={open}
      footer={footer}
      onClose={leave}
      afterOpenChange={(shown) => shown || onClose()}
    >
      <Form
        name={formId}
        form={form}
        layout="vertical"
        requiredMark={false}
        scrollToFirstError
        initialValues={initialValues}
        onFinish={save}
      >
        {children}
      </Form>
    </Drawer>
  );
}
