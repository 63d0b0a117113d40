export const wird = {
  status: { complete: 'مكتمل', partial: 'جزئي', missed: 'فائت', unlogged: 'غير مسجّل' },
  logToday: 'سجّل ورد اليوم',
  editToday: 'عدّل سجلّ اليوم',
  streakAtStake: 'أتمم ورد اليوم لتواصل سلسلة {{days}}.',
  setup: { open: 'إعداد الورد' },
} as const;
