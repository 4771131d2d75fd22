import express, { type Request } from 'express';
import { z } from 'zod';
import { MAX_FORM_BODY_BYTES } from '../limits';
import { html, type Html } from './html';

export const parseFormBody = express.urlencoded({ limit: MAX_FORM_BODY_BYTES });

const submittedValuesSchema = z.record(z.string(), z.string().catch('')).catch({});

export interface Field {
  label: string;
  type: 'email' | 'password' | 'text';
  autocomplete: string;
  hint?: string;
  schema: z.ZodType<string>;
  /** Shown when the value does not match `schema`. */
  invalidText: string;
}

/** The texts of a refused submission by field name. `form` is about the whole form. */
export type FormErrors = Partial<Record<string, string>>;

interface Form {
  fields: Record<string, Field>;
  submitLabel: string;
  errors?: FormErrors;
  initialValues?: Partial<Record<string, string>>;
  footer?: Html | false;
}

export function parseForm<Name extends string>(request: Request, fields: Record<Name, Field>) {
  const submittedValues = submittedValuesSchema.parse(request.body);
  const values: Record<string, string> = {};
  let errors: FormErrors | undefined;
  for (const [name, field] of Object.entries<Field>(fields)) {
    const result = field.schema.safeParse(submittedValues[name]);
    if (result.success) values[name] = result.data;
    else errors = { ...errors, [name]: field.invalidText };
  }
  return errors ? { errors } : { values: values as Record<Name, string> };
}

function renderField(name: string, field: Field, value: string | undefined, error?: string): Html {
  return html`<div class="field">
    <label for="${name}">${field.label}</label>
    <input
      id="${name}"
      name="${name}"
      type="${field.type}"
      value="${field.type !== 'password' && value}"
      autocomplete="${field.autocomplete}"
      autocapitalize="${field.type === 'text' ? 'words' : 'none'}"
      spellcheck="false"
      required
      aria-invalid="${String(error !== undefined)}"
      aria-describedby="${name}-description"
    />
    <p id="${name}-description" ${error && html`role="alert"`}>${error ?? field.hint}</p>
  </div>`;
}

/** Renders a form that posts to its own URL and keeps what was typed, except passwords. */
export function renderForm(request: Request, form: Form): Html {
  const { errors = {} } = form;
  const values = { ...form.initialValues, ...submittedValuesSchema.parse(request.body) };
  const fields = Object.entries(form.fields).map(([name, field]) =>
    renderField(name, field, values[name], errors[name]),
  );
  return html`<form method="post" novalidate>
    ${errors.form && html`<p class="banner" role="alert">${errors.form}</p>`} ${fields}
    <button class="button" type="submit">${form.submitLabel}</button>
    ${form.footer}
  </form>`;
}
