import moment from 'moment';
import {toAsciiDigits} from '../domain/text/Digits';

/**
 * Formatters for one language. Month names and the decimal mark are local; digits stay 0-9, as on
 * prescriptions and order forms. Nothing made here is ever stored.
 */
export function createFormat({tag, dates}, t) {
  const decimalMark = (1.5).toLocaleString(tag).includes(',') ? ',' : '.';
  const number = (value, decimals = 1) => value.toFixed(decimals).replace('.', decimalMark);
  const dateText = (pattern) => (iso) => toAsciiDigits(moment(iso).locale(dates).format(pattern));
  return {
    language: tag,
    number,
    mm: (value, decimals = 1) => t('common.mm', {value: number(value, decimals)}),
    date: dateText('ll'),
    dateTime: dateText('lll'),
  };
}
