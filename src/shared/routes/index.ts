import {useNavigation} from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type {PillId} from '../api';

export interface AttemptParams {
  pillId: PillId;
  attemptId: string;
}

export interface QuizParams {
  pillId: PillId;
  setIndex: number;
}

/** What the player pressed; the Paywall leads with it. */
export type PaywallOffer =
  | {kind: 'pill'; pillId: PillId}
  | {kind: 'chapter'; pillId: PillId}
  | {kind: 'book'}
  | {kind: 'capsule'}
  | {kind: 'rainbow'}
  | {kind: 'allAccess'};

export interface PaywallParams {
  offer: PaywallOffer;
  /** Replaces the Paywall once `offer` is unlocked. Without it, the Paywall goes back. */
  destination?:
    | {name: 'Guide'; params: AttemptParams}
    | {name: 'Quiz'; params: QuizParams}
    | {name: 'Reader'; params: RouteParams['Reader']};
}

export type RouteParams = {
  Welcome: undefined;
  SignInCode: {email: string};
  Consent: undefined;
  Home: undefined;
  PillDetail: {pillId: PillId};
  Quiz: QuizParams;
  Generating: AttemptParams;
  ResultCard: AttemptParams;
  Explanation: AttemptParams;
  ResultHistory: {pillId: PillId};
  Guide: AttemptParams;
  Paywall: PaywallParams;
  Capsule: undefined;
  CapsuleHistory: undefined;
  Rainbow: undefined;
  Book: undefined;
  Reader: {sectionId: string; shouldListen?: boolean};
  SummaryCard: undefined;
  Settings: undefined;
  SentData: undefined;
  DeleteAccount: undefined;
};

export type RouteProps<Name extends keyof RouteParams> = NativeStackScreenProps<
  RouteParams,
  Name
>;

export function useRootNavigation(): NativeStackNavigationProp<RouteParams> {
  return useNavigation<NativeStackNavigationProp<RouteParams>>();
}
