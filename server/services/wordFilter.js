import { englishDataset, englishRecommendedTransformers, RegExpMatcher } from 'obscenity';

const matcher = new RegExpMatcher({ ...englishDataset.build(), ...englishRecommendedTransformers });

/** It also matches real names and places, so a match is never grounds to refuse. */
export const isCoarse = (text) => matcher.hasMatch(text);
