export const PLAN_LABELS = {
  monthly: { name: 'Monthly', period: 'per month', terms: 'Renews every month' },
  yearly: { name: 'Yearly', period: 'per year', terms: 'Renews every year' },
  lifetime: { name: 'Lifetime', period: 'once', terms: 'No renewal' },
};
