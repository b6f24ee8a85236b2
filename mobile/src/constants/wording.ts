export const APP_NAME = 'Symptom Diary';

export const NO_ADVICE_NOTICE =
  'This diary gives no medical advice. It only records what you enter. Questions about your health or treatment are for your healthcare team.';
