import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';

/** A form for a stored record. The fields that the user has not edited follow `values`, so that a save cannot undo another phone's edit. */
export const useRecordForm = (schema, { values, defaultValues }) =>
  useForm({ values, defaultValues, resetOptions: { keepDirtyValues: true }, resolver: yupResolver(schema) });
