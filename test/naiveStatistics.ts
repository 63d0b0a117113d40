// The statistics worked out the slow, plain way, straight from docs/statistics.md. It imports nothing from
// the app: dates are stepped one at a time, and Hijri dates come from the runtime's own calendar.

const MUSHAF = 604;

const remembered = (work) => {
  const answers = new Map();
  return (key) => answers.get(key) ?? answers.set(key, work(key)).get(key);
};

const noon = (day) => new Date(`${day}T12:00:00Z`);

export function after(day, count) {
  const date = noon(day);
  date.setUTCDate(date.getUTCDate() + count);
  return date.toISOString().slice(0, 10);
}

const next = remembered((day) => after(day, 1));
const weekday = remembered((day) =>
  ['Sat', 'Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri'].indexOf(noon(day).toUTCString().slice(0, 3)),
);

export function between(first, last) {
  const days = [];
  for (let day = first; day <= last; day = next(day)) days.push(day);
  return days;
}

const ummAlQura = new Intl.DateTimeFormat('en-u-ca-islamic-umalqura', {
  timeZone: 'UTC',
  year: 'numeric',
  month: 'numeric',
});

const monthIn = {
  gregorian: (day) => day.split('-').slice(0, 2).map(Number),
  hijri: remembered((day) => ummAlQura.format(noon(day)).match(/\d+/g).map(Number).reverse()),
};

const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);

/** `plans` are in the order they were saved. Each log is { date, pages, done, target, asked }. */
export function naiveStatistics({ logs, plans, marks, today }) {
  const logged = new Map(logs.filter((log) => log.date <= today).map((log) => [log.date, log]));
  const first = [...logged.keys(), ...plans.map((plan) => plan.effectiveFrom)].sort()[0];
  const days = first ? between(first, today) : [];
  const inHistory = new Set(days);

  const planOn = (day) =>
    plans.filter((plan) => plan.effectiveFrom <= (day < firstPlanDay ? firstPlanDay : day)).at(-1);
  const firstPlanDay = plans.map((plan) => plan.effectiveFrom).sort()[0];
  const pagesOn = (day) => logged.get(day)?.pages ?? 0;
  const targetOn = (day) => logged.get(day)?.target ?? planOn(day)?.dailyPages ?? 0;
  const askedOn = (day) => logged.get(day)?.asked ?? planOn(day)?.categoryIds ?? [];
  const statusOn = (day) => {
    const log = logged.get(day);
    if (!log) return 'unlogged';
    if (log.pages >= log.target && log.asked.every((id) => log.done.includes(id))) return 'complete';
    return log.pages + log.done.length === 0 ? 'missed' : 'partial';
  };
  const isComplete = (day) => statusOn(day) === 'complete';

  const totalsOf = (some) => ({
    days: some.length,
    completeDays: some.filter(isComplete).length,
    pages: sum(some.map(pagesOn)),
    target: sum(some.map(targetOn)),
  });

  const streaks = days
    .filter((day, index) => isComplete(day) && !isComplete(days[index - 1]))
    .map((start) => {
      let last = start;
      while (isComplete(next(last))) last = next(last);
      return { first: start, last, length: between(start, last).length };
    });
  const settledDays = days.filter((day) => day !== today || logged.has(day));

  function khatmas() {
    const finished = [];
    let page = 0;
    let pageDays = [];
    const readOnePage = (day) => {
      pageDays.push(day);
      if (++page < MUSHAF) return;
      finished.push({
        number: finished.length + 1,
        first: pageDays[0],
        last: day,
        loggedPages: pageDays.length,
      });
      [page, pageDays] = [0, []];
    };
    for (const day of [...new Set([...logged.keys(), ...marks.map((mark) => mark.day)])].sort()) {
      const steps = Array(pagesOn(day)).fill(() => readOnePage(day));
      const mark = marks.find((it) => it.day === day && day <= today);
      if (mark)
        steps.splice(
          mark.includedPages,
          0,
          () => ([page, pageDays] = [mark.page, mark.page ? pageDays : []]),
        );
      steps.forEach((step) => step());
    }
    return { page, finished };
  }

  function forecast(page) {
    const recent = days.slice(-30).filter((day) => [...logged.keys()].some((logDay) => logDay <= day));
    const pages = sum(recent.map(pagesOn));
    if (pages === 0) return null;
    let wait = 1;
    while (wait * pages < (MUSHAF - page) * recent.length) wait++;
    return { pace: pages / recent.length, finish: after(today, wait) };
  }

  function ramadanGoal(page) {
    const inRamadan = (day) => monthIn.hijri(day)[1] === 9;
    let deadline = today;
    while (inRamadan(next(deadline)) === inRamadan(today)) deadline = next(deadline);
    const readingDays = between(today, deadline).filter((day) => pagesOn(day) === 0 || day === deadline);
    let dailyPages = 1;
    while (dailyPages * readingDays.length < MUSHAF - page) dailyPages++;
    return { duringRamadan: inRamadan(today), deadline, dailyPages };
  }

  function category(id) {
    const isDone = (day) => logged.get(day)?.done.includes(id) ?? false;
    const counted = days.filter((day) => askedOn(day).includes(id) && (day < today || isDone(day)));
    const streak = counted.length - 1 - counted.findLastIndex((day) => !isDone(day));
    return { id, days: counted.length, doneDays: counted.filter(isDone).length, streak };
  }

  const periodKeys = {
    day: (day) => day,
    week: remembered((day) => after(day, -weekday(day))),
    month: (day, calendar) => monthIn[calendar](day).join('-'),
    year: (day, calendar) => monthIn[calendar](day)[0],
  };
  const mostPages = Math.max(0, ...days.map(pagesOn));

  return {
    days,
    statusOn,
    totalsOf,
    khatmas,
    forecast,
    ramadanGoal,
    weekday,
    statusInHistory: (day) => (inHistory.has(day) ? statusOn(day) : null),
    currentStreak:
      streaks.find(({ last }) => last === (logged.has(today) ? today : after(today, -1))) ?? null,
    bestStreaks: [...streaks]
      .sort((a, b) => b.length - a.length || b.first.localeCompare(a.first))
      .slice(0, 5),
    bestDay: mostPages ? { day: days.findLast((day) => pagesOn(day) === mostPages), pages: mostPages } : null,
    dailyMean: sum(settledDays.map(pagesOn)) / (settledDays.length || 1),
    completion: (length, daysAgo = 0) =>
      between(after(today, 1 - length - daysAgo), after(today, -daysAgo)).filter(isComplete).length / length,
    weekdays: [0, 1, 2, 3, 4, 5, 6].map((it) => {
      const { target, ...totals } = totalsOf(settledDays.filter((day) => weekday(day) === it));
      return totals;
    }),
    categories: [...new Set(days.flatMap(askedOn))].sort().map(category),
    /** The history's days, grouped by period, oldest first. */
    periods: (unit, calendar) => {
      const groups = new Map();
      for (const day of days) {
        const key = periodKeys[unit](day, calendar);
        if (!groups.has(key)) groups.set(key, []);
        groups.get(key).push(day);
      }
      return [...groups].map(([key, group]) => ({ key, days: group }));
    },
    planChanges: days.filter((day) => {
      const words = (plan) => `${plan.dailyPages} ${[...plan.categoryIds].sort()}`;
      return (
        day === firstPlanDay || (day > firstPlanDay && words(planOn(day)) !== words(planOn(after(day, -1))))
      );
    }),
  };
}
