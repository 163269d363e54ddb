import type {
  BlockList,
  CreateShareRequest,
  FeedPage,
  LikeState,
  Member,
  OwnShare,
  OwnSharePage,
  PublicGarden,
  ReportReason,
  Session,
  SignInRequest,
  SignUpRequest,
} from '@songbough/contract';

/** The calls of the community server. Every method rejects with a `CommunityError`. */
export interface CommunityApi {
  readonly signUp: (request: SignUpRequest, installId: string) => Promise<Session>;
  readonly signIn: (request: SignInRequest) => Promise<Session>;
  readonly revokeToken: (token: string) => Promise<void>;
  readonly getMember: (token: string) => Promise<Member>;
  readonly deleteAccount: (token: string) => Promise<void>;
  /** A null `cursor` selects the first page. */
  readonly getFeedPage: (token: string, cursor: string | null) => Promise<FeedPage>;
  readonly getOwnSharePage: (token: string, cursor: string | null) => Promise<OwnSharePage>;
  readonly getPublicGarden: (token: string, memberId: string) => Promise<PublicGarden>;
  readonly createShare: (token: string, request: CreateShareRequest) => Promise<OwnShare>;
  readonly deleteShare: (token: string, shareId: string) => Promise<void>;
  readonly setLiked: (token: string, shareId: string, liked: boolean) => Promise<LikeState>;
  readonly reportShare: (token: string, shareId: string, reason: ReportReason) => Promise<void>;
  readonly getBlockList: (token: string) => Promise<BlockList>;
  readonly blockMember: (token: string, memberId: string) => Promise<void>;
  readonly unblockMember: (token: string, memberId: string) => Promise<void>;
}

/** Runs `call` with the signed-in member's token. */
export type SendAsMember = <Result>(
  call: (api: CommunityApi, token: string) => Promise<Result>,
) => Promise<Result>;
