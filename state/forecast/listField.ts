import type { Field } from '../../core/weather';
import { createDeviceStore } from '../deviceStore';

const useChoice = createDeviceStore('forecastField', { field: 'temp' as Field });

/** The field that the lists of hours and days show. */
export const useListField = (): Field => useChoice((choice) => choice.field);

export const setListField = (field: Field): void => void useChoice.setState({ field });
