import { zodResolver } from '@hookform/resolvers/zod';
import { nameSchema } from '@rosinbook/shared/schema';
import { useForm, type UseFormReturn } from 'react-hook-form';
import * as z from 'zod';

const resolver = zodResolver(z.object({ name: nameSchema }));

export const useNameForm = (name = ''): UseFormReturn<{ name: string }> => useForm({ resolver, defaultValues: { name } });
