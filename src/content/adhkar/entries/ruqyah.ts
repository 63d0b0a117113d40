import type { Entry } from '../entry';
import { verses } from '../verseRange';
import { AYAT_AL_KURSI, BISMILLAH, END_OF_AL_BAQARAH, LA_YADURRU, PERFECT_WORDS, threeQuls } from './shared';

export const RUQYAH: readonly Entry[] = [
  {
    slug: 'al-fatihah',
    title: 'سورة الفاتحة',
    parts: [verses(1, 1, 7)],
    count: 1,
    citations: ['bukhari 5736'],
  },
  { ...AYAT_AL_KURSI, count: 1, citations: ['bukhari 2311'], note: 'ورد الحديث في الحفظ بها عند النوم.' },
  END_OF_AL_BAQARAH,
  ...threeQuls({
    instruction: 'اقرأ وانفث، وامسح بيدك',
    count: 1,
    citations: ['bukhari 5016', 'bukhari 5735'],
  }),
  {
    slug: 'min-hamzihi',
    parts: ['أَعُوذُ بِاللَّهِ السَّمِيعِ الْعَلِيمِ مِنَ الشَّيْطَانِ الرَّجِيمِ، مِنْ هَمْزِهِ وَنَفْخِهِ وَنَفْثِهِ'],
    count: 1,
    citations: ['abudawud 775', 'tirmidhi 242'],
    note: 'ورد في استفتاح صلاة الليل.',
  },
  {
    slug: 'rabb-an-nas',
    instruction: 'امسح المريض بيدك اليمنى',
    parts: ['اللَّهُمَّ رَبَّ النَّاسِ، أَذْهِبِ الْبَاسَ، اشْفِهِ وَأَنْتَ الشَّافِي، لَا شِفَاءَ إِلَّا شِفَاؤُكَ، شِفَاءً لَا يُغَادِرُ سَقَمًا'],
    count: 1,
    citations: ['bukhari 5743'],
  },
  {
    slug: 'arqik',
    parts: ['بِسْمِ اللَّهِ أَرْقِيكَ، مِنْ كُلِّ شَيْءٍ يُؤْذِيكَ، مِنْ شَرِّ كُلِّ نَفْسٍ أَوْ عَيْنِ حَاسِدٍ، اللَّهُ يَشْفِيكَ، بِسْمِ اللَّهِ أَرْقِيكَ'],
    count: 1,
    citations: ['muslim 2186'],
    note: 'رقى بها جبريل عليه السلام النبي ﷺ.',
  },
  {
    slug: 'yubrik',
    parts: ['بِسْمِ اللَّهِ يُبْرِيكَ، وَمِنْ كُلِّ دَاءٍ يَشْفِيكَ، وَمِنْ شَرِّ حَاسِدٍ إِذَا حَسَدَ، وَشَرِّ كُلِّ ذِي عَيْنٍ'],
    count: 1,
    citations: ['muslim 2185'],
    note: 'رقى بها جبريل عليه السلام النبي ﷺ.',
  },
  { ...BISMILLAH, instruction: 'ضع يدك على موضع الألم', count: 3, citations: ['muslim 2202'] },
  {
    slug: 'ma-ajidu-wa-uhadhir',
    instruction: 'بعد التسمية، ويدك على موضع الألم',
    parts: ['أَعُوذُ بِاللَّهِ وَقُدْرَتِهِ مِنْ شَرِّ مَا أَجِدُ وَأُحَاذِرُ'],
    count: 7,
    citations: ['muslim 2202'],
  },
  {
    slug: 'an-yashfiyak',
    instruction: 'يقال عند المريض',
    parts: ['أَسْأَلُ اللَّهَ الْعَظِيمَ، رَبَّ الْعَرْشِ الْعَظِيمِ، أَنْ يَشْفِيَكَ'],
    count: 7,
    citations: ['abudawud 3106', 'tirmidhi 2083'],
  },
  {
    slug: 'turbatu-ardina',
    instruction: 'يقال للمريض',
    parts: ['بِسْمِ اللَّهِ، تُرْبَةُ أَرْضِنَا، بِرِيقَةِ بَعْضِنَا، يُشْفَى سَقِيمُنَا، بِإِذْنِ رَبِّنَا'],
    count: 1,
    citations: ['bukhari 5745'],
  },
  {
    slug: 'ayn-lammah',
    instruction: 'يُعوَّذ به الأولاد',
    parts: ['أَعُوذُ بِكَلِمَاتِ اللَّهِ التَّامَّةِ، مِنْ كُلِّ شَيْطَانٍ وَهَامَّةٍ، وَمِنْ كُلِّ عَيْنٍ لَامَّةٍ'],
    count: 1,
    citations: ['bukhari 3371'],
  },
  { ...PERFECT_WORDS, count: 1, citations: ['muslim 2709'] },
  {
    slug: 'hamazat-ash-shayatin',
    instruction: 'عند الفزع في النوم',
    parts: ['أَعُوذُ بِكَلِمَاتِ اللَّهِ التَّامَّةِ مِنْ غَضَبِهِ وَعِقَابِهِ، وَشَرِّ عِبَادِهِ، وَمِنْ هَمَزَاتِ الشَّيَاطِينِ، وَأَنْ يَحْضُرُونِ'],
    count: 1,
    citations: ['tirmidhi 3528'],
  },
  {
    slug: 'la-yujawizuhunna',
    parts: [
      'أَعُوذُ بِكَلِمَاتِ اللَّهِ التَّامَّاتِ الَّتِي لَا يُجَاوِزُهُنَّ بَرٌّ وَلَا فَاجِرٌ، مِنْ شَرِّ مَا خَلَقَ وَذَرَأَ وَبَرَأَ، وَمِنْ شَرِّ مَا يَنْزِلُ مِنَ السَّمَاءِ، وَمِنْ شَرِّ مَا يَعْرُجُ فِيهَا، وَمِنْ شَرِّ مَا ذَرَأَ فِي الْأَرْضِ، وَمِنْ شَرِّ مَا يَخْرُجُ مِنْهَا، وَمِنْ شَرِّ فِتَنِ اللَّيْلِ وَالنَّهَارِ، وَمِنْ شَرِّ كُلِّ طَارِقٍ إِلَّا طَارِقًا يَطْرُقُ بِخَيْرٍ، يَا رَحْمَنُ',
    ],
    count: 1,
    citations: ['ahmad 15461'],
  },
  { ...LA_YADURRU, note: 'ورد في أذكار الصباح والمساء.' },
];
