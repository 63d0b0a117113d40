import type { Entry } from '../entry';
import { ADADA_KHALQIH, AL_IKHLAS, TAHLIL_HUNDRED, TASBIH, TASBIH_WITH_PRAISE } from './shared';

/** Each title gives the reward that the cited hadith names. */
export const MULTIPLIED: readonly Entry[] = [
  { ...ADADA_KHALQIH, title: 'كلمات تَزِن ذكرًا طويلًا' },
  {
    slug: 'two-heavy-words',
    title: 'كلمتان ثقيلتان في الميزان',
    parts: ['سُبْحَانَ اللَّهِ وَبِحَمْدِهِ، سُبْحَانَ اللَّهِ الْعَظِيمِ'],
    count: 1,
    citations: ['bukhari 7563', 'muslim 2694'],
  },
  {
    ...TASBIH_WITH_PRAISE,
    title: 'تُحَطُّ بها الخطايا',
    instruction: 'مئة مرة في اليوم',
    count: 100,
    citations: ['bukhari 6405', 'muslim 2691'],
  },
  { ...TAHLIL_HUNDRED, title: 'تعدل عتق عشر رقاب' },
  {
    slug: 'four-words',
    title: 'أحب إلى النبي ﷺ مما طلعت عليه الشمس',
    parts: ['سُبْحَانَ اللَّهِ، وَالْحَمْدُ لِلَّهِ، وَلَا إِلَهَ إِلَّا اللَّهُ، وَاللَّهُ أَكْبَرُ'],
    count: 1,
    citations: ['muslim 2695'],
  },
  {
    slug: 'hawqalah',
    title: 'كنز من كنوز الجنة',
    parts: ['لَا حَوْلَ وَلَا قُوَّةَ إِلَّا بِاللَّهِ'],
    count: 1,
    citations: ['bukhari 6384', 'muslim 2704'],
  },
  {
    slug: 'palm-in-paradise',
    title: 'تُغرس بها نخلة في الجنة',
    parts: ['سُبْحَانَ اللَّهِ الْعَظِيمِ وَبِحَمْدِهِ'],
    count: 1,
    citations: ['tirmidhi 3464'],
  },
  { ...TASBIH, title: 'ألف حسنة في اليوم', count: 100, citations: ['muslim 2698'] },
  {
    slug: 'adada-ma-khalaq',
    title: 'حمدٌ بعدد الخلق',
    instruction: 'ثم أعده بقول «سبحان الله» مكان «الحمد لله»',
    parts: [
      'الْحَمْدُ لِلَّهِ عَدَدَ مَا خَلَقَ، وَالْحَمْدُ لِلَّهِ مِلْءَ مَا خَلَقَ، وَالْحَمْدُ لِلَّهِ عَدَدَ مَا فِي السَّمَاوَاتِ وَالْأَرْضِ، وَالْحَمْدُ لِلَّهِ مِلْءَ مَا فِي السَّمَاوَاتِ وَالْأَرْضِ، وَالْحَمْدُ لِلَّهِ عَدَدَ مَا أَحْصَى كِتَابُهُ، وَالْحَمْدُ لِلَّهِ مِلْءَ مَا أَحْصَى كِتَابُهُ، وَالْحَمْدُ لِلَّهِ عَدَدَ كُلِّ شَيْءٍ، وَالْحَمْدُ لِلَّهِ مِلْءَ كُلِّ شَيْءٍ',
    ],
    count: 1,
    citations: ['ahmad 22144'],
  },
  {
    slug: 'istighfar',
    title: 'يُغفر لقائله',
    parts: ['أَسْتَغْفِرُ اللَّهَ الْعَظِيمَ الَّذِي لَا إِلَهَ إِلَّا هُوَ الْحَيَّ الْقَيُّومَ، وَأَتُوبُ إِلَيْهِ'],
    count: 1,
    citations: ['tirmidhi 3577'],
    note: 'يصح في «الحي القيوم» النصب والرفع.',
  },
  { ...AL_IKHLAS, title: 'سورة الإخلاص تعدل ثلث القرآن', count: 1, citations: ['bukhari 5013'] },
];
