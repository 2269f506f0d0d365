import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

/** A form that is checked by one of the schemas in rules/, as the server will check it. */
export const useSchemaForm = (schema, defaultValues, options) =>
  useForm({ resolver: zodResolver(schema), defaultValues, ...options });
