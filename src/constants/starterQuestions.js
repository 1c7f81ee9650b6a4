export const GENERAL_STARTER_QUESTIONS = [
  'Why does my coffee taste sour?',
  'How do I make it stronger?',
  'What should I change for a dark roast?',
];

export const STARTER_QUESTIONS_BY_FAMILY = {
  pourover: [
    'Why does it drain so slowly?',
    'What does the bloom do?',
    'How do I get a sweeter cup?',
  ],
  immersion: [
    'Does a longer steep make it bitter?',
    'How do I get a cleaner cup?',
    'How much should I stir?',
  ],
  espresso: [
    'Why does my shot run so fast?',
    'How do I stop channelling?',
    'Should I change the grind or the yield?',
  ],
  stovetop: [
    'Why does it taste burnt?',
    'How high should the heat be?',
    'When should I take it off the stove?',
  ],
  coldbrew: [
    'Why does it taste flat?',
    'Which roast is best served cold?',
    'How long will it keep in the fridge?',
  ],
  ceremony: [
    'How do I keep grounds out of the cup?',
    'Which roast is traditional?',
    'How is it served to guests?',
  ],
};
