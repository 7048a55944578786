import { Form, FormSpy } from 'react-final-form';
import { useFamilyPlan, type TypedPlan } from '../../hooks/useFamilyPlan';
import { useWords } from '../../hooks/useWords';
import { Button, Callout, Card, Screen, Section, Text, TextField } from '../ui';

export function FamilyPlanScreen() {
  const { help, common } = useWords().words;
  const { plan } = help;
  const { initial, save, failed } = useFamilyPlan();

  return (
    <Form<TypedPlan> initialValues={initial} onSubmit={save}>
      {({ values: { contacts = [] }, form, handleSubmit }) => (
        <Screen
          title={plan.title}
          intro={plan.intro}
          footer={
            failed && (
              <Callout tone="error" message={common.notSaved}>
                <Button compact variant="secondary" label={common.tryAgain} onPress={() => void handleSubmit()} />
              </Callout>
            )
          }
        >
          <FormSpy<TypedPlan>
            subscription={{ values: true }}
            onChange={({ values }) => values && values !== form.getState().initialValues && void save(values)}
          />
          <Section title={plan.contacts}>
            {Array.from(contacts, (_, index) => (
              <Card key={index}>
                <TextField name={`contacts[${index}].role`} purpose="label" label={plan.role} hint={plan.roleHint} />
                <TextField name={`contacts[${index}].phone`} purpose="phone" label={plan.phone} />
                <Button
                  compact
                  variant="quiet"
                  icon="delete"
                  label={plan.remove}
                  onPress={() =>
                    form.change(
                      'contacts',
                      [...contacts].filter((__, other) => other !== index),
                    )
                  }
                />
              </Card>
            ))}
            <Button
              variant="secondary"
              icon="add"
              label={plan.add}
              onPress={() => form.change('contacts', [...contacts, {}])}
            />
          </Section>
          <TextField name="childcareNote" purpose="note" label={plan.childcare} hint={plan.childcareHint} />
          <TextField name="documentsLocation" purpose="note" label={plan.documents} />
          {!failed && <Text color="muted">{plan.saved}</Text>}
        </Screen>
      )}
    </Form>
  );
}
