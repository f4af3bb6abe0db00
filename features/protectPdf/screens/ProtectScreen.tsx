import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { Card } from '@/components/Card';
import { FormField } from '@/components/FormField';
import { Notice } from '@/components/Notice';
import { InputPicker, ToolLayout, useJob } from '@/features/job';
import { isProtected } from '@/services/job/inputs';

import { confirmationProblem, passwordAdvice, passwordProblem } from '../services/passwordRules';
import type { ProtectOptions } from '../services/runProtect';

export function ProtectScreen(): ReactNode {
  const { job, ready, setOptions } = useJob<ProtectOptions, 'pdf'>();
  const { control, handleSubmit, setFocus } = useForm({ defaultValues: { password: '', confirmation: '' } });
  const typed = useWatch({ control, name: 'password' });
  const submit = handleSubmit(({ password }) => {
    setOptions({ newPassword: password });
    void job.start();
  });

  return (
    <ToolLayout action="Protect PDF" onAction={() => submit()}>
      <InputPicker />
      {ready.length > 0 && (
        <>
          <Card title={ready.some(isProtected) ? 'Replace its password' : 'Set a password'}>
            <FormField
              password
              control={control}
              name="password"
              label="New password"
              hint={passwordAdvice(typed)}
              rules={{ validate: passwordProblem, deps: 'confirmation' }}
              returnKeyType="next"
              submitBehavior="submit"
              onSubmitEditing={() => setFocus('confirmation')}
            />
            <FormField
              password
              control={control}
              name="confirmation"
              label="Confirm password"
              rules={{ validate: (confirmation, { password }) => confirmationProblem(password, confirmation) }}
              returnKeyType="done"
              onSubmitEditing={() => submit()}
            />
          </Card>
          <Notice tone="warning">Pocketfold never stores the password, and can’t recover it if you forget it.</Notice>
        </>
      )}
    </ToolLayout>
  );
}
