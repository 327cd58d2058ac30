import { useState } from 'react';
import type { z } from 'zod';

type Values<Schema extends z.ZodObject> = z.input<Schema>;
type FieldName<Schema extends z.ZodObject> = keyof Values<Schema>;

export interface RecordForm<Schema extends z.ZodObject> {
  values: Values<Schema>;
  isDirty: boolean;
  setValues(changes: Partial<Values<Schema>>): void;
  /** Defined only after a submission, or after the field was changed and left. */
  getError(name: FieldName<Schema>): string | undefined;
  getTextFieldProps(name: FieldName<Schema>): {
    value: string;
    error: string | undefined;
    onChangeText(text: string): void;
    onBlur(): void;
  };
  /** Returns every field, or undefined after revealing the errors. */
  parseAllFields(): z.output<Schema> | undefined;
  /** Returns only the changed fields, so that saving cannot undo another device's edit of the others. */
  parseChangedFields(): Partial<z.output<Schema>> | undefined;
}

/** `defaultValues` is read on the first render only. */
export function useRecordForm<Schema extends z.ZodObject>(
  schema: Schema,
  defaultValues: Values<Schema>,
): RecordForm<Schema> {
  const [initialValues] = useState(defaultValues);
  const [values, setAllValues] = useState(defaultValues);
  const [blurredNames, setBlurredNames] = useState<FieldName<Schema>[]>([]);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const result = schema.safeParse(values);
  const changedEntries = Object.entries(values).filter(([name, value]) => value !== initialValues[name]);

  function setValues(changes: object): void {
    setAllValues((currentValues) => ({ ...currentValues, ...changes }));
  }

  function getError(name: FieldName<Schema>): string | undefined {
    if (!wasSubmitted && !blurredNames.includes(name)) return undefined;
    return result.error?.issues.find((issue) => issue.path[0] === name)?.message;
  }

  return {
    values,
    isDirty: changedEntries.length > 0,
    setValues,
    getError,
    getTextFieldProps: (name) => ({
      value: String(values[name]),
      error: getError(name),
      onChangeText: (text) => setValues({ [name]: text }),
      onBlur() {
        if (values[name] !== initialValues[name]) setBlurredNames([...blurredNames, name]);
      },
    }),
    parseAllFields() {
      setWasSubmitted(true);
      return result.data;
    },
    parseChangedFields() {
      setWasSubmitted(true);
      return schema.partial().safeParse(Object.fromEntries(changedEntries)).data as
        Partial<z.output<Schema>> | undefined;
    },
  };
}
