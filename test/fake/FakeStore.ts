import {
  indexBirdNames,
  isCatalogueBird,
  LIMITS,
  RATE_LIMITS,
  type BirdName,
  type BirdNameIndex,
  type BlockList,
  type CreateShareRequest,
  type FeedPage,
  type LikeState,
  type Member,
  type OwnShare,
  type OwnSharePage,
  type PublicGarden,
  type PublicMember,
  type ReportReason,
  type Session,
  type SignInRequest,
  type SignUpRequest,
} from '@songbough/contract';
import { FakeApiError } from './FakeApiError';

interface StoredShare extends CreateShareRequest {
  readonly id: string;
  readonly memberId: string;
  readonly createdAt: string;
  readonly likerIds: Set<string>;
  status: OwnShare['status'];
  reviewedAt: string | null;
}

function convertToOwnShare({
  id,
  birds,
  publicText,
  status,
  likerIds,
  createdAt,
  reviewedAt,
}: StoredShare): OwnShare {
  return { id, birds, publicText, status, likeCount: likerIds.size, createdAt, reviewedAt };
}

/** Returns one page of `shares`, newest first. The fake's timestamps are unique, so they serve as cursors. */
function selectPage(shares: StoredShare[], getTimestamp: (share: StoredShare) => string, cursor?: string) {
  if (cursor && !/^\d{4}-[\d\-T:.]+Z$/.test(cursor)) throw new FakeApiError('invalid_request');
  const remainingShares = shares
    .filter((share) => !cursor || getTimestamp(share) < cursor)
    .sort((left, right) => getTimestamp(right).localeCompare(getTimestamp(left)));
  const pageShares = remainingShares.slice(0, LIMITS.sharesPerPage);
  const hasNextPage = remainingShares.length > pageShares.length;
  return { pageShares, nextCursor: hasNextPage ? getTimestamp(pageShares[pageShares.length - 1]) : null };
}

/** The community's data and rules, in memory. Tests may call it directly to arrange or inspect state. */
export class FakeStore {
  readonly reports: { shareId: string; reporterId: string; reason: ReportReason }[] = [];
  private readonly birdNames: BirdNameIndex;
  private readonly accounts = new Map<string, { member: Member; password: string }>();
  private readonly memberIdsByToken = new Map<string, string>();
  private readonly shares = new Map<string, StoredShare>();
  private readonly authorIdsByShareId = new Map<string, string>();
  private readonly signUpCounts = new Map<string, number>();
  private blocks: { blockerId: string; blockedId: string; createdAt: string }[] = [];
  private idCount = 0;
  private lastTimestampMs = 0;

  constructor(birdNames: readonly BirdName[]) {
    this.birdNames = indexBirdNames(birdNames);
  }

  countSignUpAttempt(installId: string): void {
    const attemptCount = (this.signUpCounts.get(installId) ?? 0) + 1;
    this.signUpCounts.set(installId, attemptCount);
    if (attemptCount > RATE_LIMITS.signUpPerInstall.maxAttempts) throw new FakeApiError('rate_limited');
  }

  signUp({ username, nickname, password }: SignUpRequest): Session {
    if (this.findAccount(username)) throw new FakeApiError('username_taken');
    const member = { id: this.createId(), username, nickname, createdAt: this.createTimestamp() };
    this.accounts.set(member.id, { member, password });
    return this.signIn({ username, password });
  }

  signIn({ username, password }: SignInRequest): Session {
    const account = this.findAccount(username);
    if (account?.password !== password) throw new FakeApiError('invalid_credentials');
    const token = `token-${this.createId()}`;
    this.memberIdsByToken.set(token, account.member.id);
    return { token, member: account.member };
  }

  authenticateMember(token: string): Member {
    const memberId = this.memberIdsByToken.get(token);
    if (memberId === undefined) throw new FakeApiError('unauthorized');
    const account = this.accounts.get(memberId);
    if (!account) throw new FakeApiError('account_deleted');
    return account.member;
  }

  isTokenValid(token: string): boolean {
    return this.hasMember(this.memberIdsByToken.get(token) ?? '');
  }

  hasMember(memberId: string): boolean {
    return this.accounts.has(memberId);
  }

  revokeToken(token: string): void {
    this.memberIdsByToken.delete(token);
  }

  deleteMember(memberId: string): void {
    this.accounts.delete(memberId);
    this.blocks = this.blocks.filter((block) => block.blockerId !== memberId && block.blockedId !== memberId);
    for (const share of this.shares.values()) {
      share.likerIds.delete(memberId);
      if (share.memberId === memberId) this.shares.delete(share.id);
    }
  }

  submitShare(memberId: string, request: CreateShareRequest): { share: OwnShare; isNew: boolean } {
    if (!request.birds.every((bird) => isCatalogueBird(this.birdNames, bird))) {
      throw new FakeApiError('unknown_bird');
    }
    const getContentKey = ({ birds, publicText }: CreateShareRequest) =>
      JSON.stringify([birds.map((bird) => bird.scientificName).sort(), publicText]);
    const duplicate = [...this.shares.values()].find(
      (share) =>
        share.memberId === memberId &&
        share.status !== 'rejected' &&
        getContentKey(share) === getContentKey(request),
    );
    if (duplicate) return { share: convertToOwnShare(duplicate), isNew: false };

    const share: StoredShare = {
      ...request,
      id: this.createId(),
      memberId,
      createdAt: this.createTimestamp(),
      likerIds: new Set(),
      status: 'pending',
      reviewedAt: null,
    };
    this.shares.set(share.id, share);
    this.authorIdsByShareId.set(share.id, memberId);
    return { share: convertToOwnShare(share), isNew: true };
  }

  approveShare(shareId: string): void {
    if (this.shares.get(shareId)?.status === 'pending') this.reviewShare(shareId, 'approved');
  }

  /** Rejects a pending share or takes down an approved one. */
  rejectShare(shareId: string): void {
    this.reviewShare(shareId, 'rejected');
  }

  deleteShare(memberId: string, shareId: string): void {
    if (this.authorIdsByShareId.get(shareId) !== memberId) throw new FakeApiError('not_found');
    this.shares.delete(shareId);
  }

  listFeed(viewerId: string, cursor?: string): FeedPage {
    const visibleShares = this.listApprovedShares().filter(
      (share) => !this.isBlocked(viewerId, share.memberId),
    );
    const { pageShares, nextCursor } = selectPage(visibleShares, (share) => share.reviewedAt!, cursor);
    const shares = pageShares.map((share) => ({
      id: share.id,
      member: this.getPublicMember(share.memberId),
      birds: share.birds,
      publicText: share.publicText,
      approvedAt: share.reviewedAt!,
      likeCount: share.likerIds.size,
      liked: share.likerIds.has(viewerId),
    }));
    return { shares, nextCursor };
  }

  listOwnShares(memberId: string, cursor?: string): OwnSharePage {
    const ownShares = [...this.shares.values()].filter((share) => share.memberId === memberId);
    const { pageShares, nextCursor } = selectPage(ownShares, (share) => share.createdAt, cursor);
    return { shares: pageShares.map(convertToOwnShare), nextCursor };
  }

  getPublicGarden(viewerId: string, memberId: string): PublicGarden {
    const member = this.getPublicMember(memberId);
    if (this.isBlocked(viewerId, memberId)) throw new FakeApiError('member_blocked');
    const birds = this.listApprovedShares()
      .filter((share) => share.memberId === memberId)
      .flatMap((share) =>
        share.birds.map(({ scientificName }) => ({ scientificName, firstApprovedAt: share.reviewedAt! })),
      )
      .sort(
        (left, right) =>
          left.firstApprovedAt.localeCompare(right.firstApprovedAt) ||
          left.scientificName.localeCompare(right.scientificName),
      )
      .filter(
        (bird, index, all) =>
          all.findIndex((other) => other.scientificName === bird.scientificName) === index,
      );
    return { member, birds };
  }

  setLike(memberId: string, shareId: string, liked: boolean): LikeState {
    const { likerIds } = this.getApprovedShare(shareId);
    if (liked) likerIds.add(memberId);
    else likerIds.delete(memberId);
    return { likeCount: likerIds.size, liked };
  }

  reportShare(reporterId: string, shareId: string, reason: ReportReason): void {
    if (this.getApprovedShare(shareId).memberId === reporterId)
      throw new FakeApiError('cannot_report_own_share');
    if (this.reports.some((report) => report.shareId === shareId && report.reporterId === reporterId)) return;
    this.reports.push({ shareId, reporterId, reason });
  }

  blockMember(blockerId: string, blockedId: string): void {
    if (blockerId === blockedId) throw new FakeApiError('cannot_block_self');
    if (!this.hasMember(blockedId)) throw new FakeApiError('not_found');
    if (this.isBlocked(blockerId, blockedId)) return;
    if (this.listBlocks(blockerId).blocks.length >= LIMITS.blocksPerMember)
      throw new FakeApiError('too_many_blocks');
    this.blocks.unshift({ blockerId, blockedId, createdAt: this.createTimestamp() });
  }

  unblockMember(blockerId: string, blockedId: string): void {
    this.blocks = this.blocks.filter(
      (block) => block.blockerId !== blockerId || block.blockedId !== blockedId,
    );
  }

  listBlocks(blockerId: string): BlockList {
    const blocks = this.blocks
      .filter((block) => block.blockerId === blockerId)
      .map((block) => ({ member: this.getPublicMember(block.blockedId), createdAt: block.createdAt }));
    return { blocks };
  }

  private reviewShare(shareId: string, status: 'approved' | 'rejected'): void {
    const share = this.shares.get(shareId);
    if (!share) return;
    share.status = status;
    share.reviewedAt = this.createTimestamp();
  }

  private findAccount(username: string) {
    return [...this.accounts.values()].find((account) => account.member.username === username);
  }

  private getPublicMember(memberId: string): PublicMember {
    const account = this.accounts.get(memberId);
    if (!account) throw new FakeApiError('not_found');
    return { id: memberId, nickname: account.member.nickname };
  }

  private listApprovedShares(): StoredShare[] {
    return [...this.shares.values()].filter((share) => share.status === 'approved');
  }

  private getApprovedShare(shareId: string): StoredShare {
    const share = this.shares.get(shareId);
    if (share?.status !== 'approved') throw new FakeApiError('not_found');
    return share;
  }

  private isBlocked(blockerId: string, blockedId: string): boolean {
    return this.blocks.some((block) => block.blockerId === blockerId && block.blockedId === blockedId);
  }

  private createId(): string {
    this.idCount += 1;
    return `00000000-0000-4000-8000-${String(this.idCount).padStart(12, '0')}`;
  }

  /** Returns the current time, advanced when necessary so that every timestamp is unique. */
  private createTimestamp(): string {
    this.lastTimestampMs = Math.max(Date.now(), this.lastTimestampMs + 1);
    return new Date(this.lastTimestampMs).toISOString();
  }
}
