import { createStore } from 'zustand/vanilla';

import {
  applyLateFix,
  createAdjustmentDraft,
  createDropDraft,
  getDraftSetup,
  getReminderDelayMs,
  moveDraftAnchor,
  updateDraftForm,
  updateDraftZones,
  type AnchorDraft,
} from '@core/anchor/anchorDraft';
import type { AnchorForm } from '@core/anchor/anchorForm';
import type { AnchorSetup } from '@core/anchor/anchorSetup';
import { createKeepOutEdit } from '@core/anchor/keepOutEdit';
import type { PlacementForm } from '@core/anchor/placement';
import {
  createInitialValues,
  DEFAULT_LENGTHS,
  rememberedLengthsSchema,
  type RememberedLengths,
} from '@core/anchor/rememberedLengths';
import { createSectorEdit } from '@core/anchor/sectorEdit';
import { validateDraft } from '@core/anchor/validateDraft';
import { applyZoneEdit, findZoneError, type ZoneEdit, type Zones } from '@core/anchor/zoneEdit';
import type { Position } from '@core/geo/position';
import type { Fix } from '@core/watch/fix';
import { anchorDraftDocument, rememberedLengthsDocument } from '@data/anchorDocuments';

import type { CoreServices } from '../coreServices';
import type { WatchTransition } from '../watch/watchService';
import { AnchorOfferService } from './anchorOfferService';
import { ApproachRecorder } from './approachRecorder';
import { UnarmedReminder } from './unarmedReminder';

interface AnchorDraftState {
  draft: AnchorDraft | null;
  /** Why the draft was last refused. Cleared by the next edit. */
  validationError: string | null;
  /** Set while the user positions the anchor by bearing, track or coordinates. */
  placement: PlacementForm | null;
  isZoneListOpen: boolean;
  /** Set while the user draws a zone. */
  zoneEdit: ZoneEdit | null;
}

const CLOSED_STATE: AnchorDraftState = {
  draft: null,
  validationError: null,
  placement: null,
  isZoneListOpen: false,
  zoneEdit: null,
};

/** Holds the setup between Drop anchor and Arm, and between Adjust and Apply. */
export class AnchorDraftService {
  readonly store = createStore<AnchorDraftState>(() => CLOSED_STATE);
  readonly approach: ApproachRecorder;
  readonly reminder: UnarmedReminder;
  readonly anchorOffer: AnchorOfferService;
  private rememberedLengths: RememberedLengths | null = null;
  /** Monotonic milliseconds. */
  private fixReceivedAt = 0;

  constructor(private readonly services: CoreServices) {
    this.approach = new ApproachRecorder(services);
    this.reminder = new UnarmedReminder(services);
    this.anchorOffer = new AnchorOfferService(services.watch);
    services.watch.subscribeToTransitions((transition) => this.handleWatchTransition(transition));
    services.position.store.subscribe(({ fix }) => fix && this.handleFix(fix));
    void this.loadDocuments();
  }

  /** Takes the position now, because the boat falls back while the form is being filled. */
  dropAnchor(): void {
    const { ports, position, settings } = this.services;
    if (this.store.getState().draft || this.isWatchRunning()) return;
    const { units, defaultScope } = settings.store.getState();
    const lengths = this.rememberedLengths ?? DEFAULT_LENGTHS[units];
    const values = createInitialValues(lengths, defaultScope);
    const { fix } = position.store.getState();
    const { wallMs, monotonicMs } = ports.clock.read();
    const ageMs = monotonicMs - this.fixReceivedAt;
    this.openDrop(createDropDraft(values, fix && { ...fix, ageMs }, wallMs));
  }

  /** Whether the open drop starts from default lengths, which the user has never confirmed. */
  isFirstDrop(): boolean {
    return this.store.getState().draft?.kind === 'drop' && this.rememberedLengths === null;
  }

  startAdjustment(): void {
    const { state } = this.services.watch.store.getState();
    if (state) this.setDraft(createAdjustmentDraft(state.setup, this.getWallMs()));
  }

  moveAnchor(anchor: Position): void {
    const { draft } = this.store.getState();
    if (draft) this.setDraft(moveDraftAnchor(draft, anchor));
  }

  updateForm(patch: Partial<AnchorForm>): void {
    const { draft } = this.store.getState();
    const { units } = this.services.settings.store.getState();
    if (draft) this.setDraft(updateDraftForm(draft, patch, units));
  }

  setPlacement(placement: PlacementForm | null): void {
    this.store.setState({ placement });
  }

  setZoneListOpen(isZoneListOpen: boolean): void {
    if (this.store.getState().draft) this.store.setState({ isZoneListOpen });
  }

  updateZones(zones: Partial<Zones>): void {
    const { draft } = this.store.getState();
    if (draft) this.setDraft(updateDraftZones(draft, zones));
  }

  startSectorEdit(): void {
    const setup = this.getSetup();
    if (setup) this.setZoneEdit(createSectorEdit(setup, this.getBoatFix()));
  }

  startKeepOutEdit(areaIndex: number): void {
    const setup = this.getSetup();
    if (setup) this.setZoneEdit(createKeepOutEdit(setup, areaIndex, this.getBoatFix()));
  }

  setZoneEdit(zoneEdit: ZoneEdit | null): void {
    this.store.setState({ zoneEdit });
  }

  /** Copies the edited zone into the draft, unless the zone is invalid. */
  confirmZoneEdit(): void {
    const { draft, zoneEdit } = this.store.getState();
    if (!draft?.anchor || !zoneEdit) return;
    if (findZoneError(zoneEdit, draft.anchor, this.getBoatFix()) !== null) return;
    this.updateZones(applyZoneEdit(draft.values, zoneEdit));
    this.setZoneEdit(null);
  }

  /** The fix that a draft is validated against. A running watch uses its last, even a stale one. */
  getBoatFix(): Fix | null {
    const watchFix = this.services.watch.store.getState().state?.acceptedFix;
    return watchFix ?? this.approach.store.getState().boatFix;
  }

  /** Returns the draft's setup, or null after publishing `validationError`. */
  validateDraft(): AnchorSetup | null {
    const { draft } = this.store.getState();
    if (!draft) return null;
    const { units } = this.services.settings.store.getState();
    const result = validateDraft(draft, this.getBoatFix(), units);
    this.store.setState({ validationError: result.error ?? null });
    return result.value ?? null;
  }

  /** Arms a drop or applies an adjustment, unless the draft is invalid. */
  confirmDraft(): void {
    const { documents, watch } = this.services;
    const setup = this.validateDraft();
    if (!setup) return;
    if (this.isWatchRunning()) watch.adjust(setup);
    else watch.arm(setup);
    this.discardDraft();
    this.rememberedLengths = rememberedLengthsSchema.parse(setup);
    void documents.write(rememberedLengthsDocument, this.rememberedLengths);
  }

  discardDraft(): void {
    if (this.store.getState().draft?.kind === 'drop') this.clearStoredDrop();
    this.store.setState(CLOSED_STATE);
  }

  private async loadDocuments(): Promise<void> {
    const { documents } = this.services;
    const [storedLengths, storedDraft] = await Promise.all([
      documents.read(rememberedLengthsDocument),
      documents.read(anchorDraftDocument),
    ]);
    this.rememberedLengths ??= storedLengths;
    if (!storedDraft || this.store.getState().draft) return;
    if (this.isWatchRunning()) this.clearStoredDrop();
    else this.openDrop(storedDraft);
  }

  private handleFix(fix: Fix): void {
    this.fixReceivedAt = this.services.ports.clock.read().monotonicMs;
    const { draft } = this.store.getState();
    if (draft && !draft.anchor) this.setDraft(applyLateFix(draft, fix));
  }

  private handleWatchTransition({ previous, next }: WatchTransition): void {
    const { draft } = this.store.getState();
    if (!draft) return;
    if (previous === null || next.endedAt !== null) {
      this.discardDraft();
    } else if (previous.setup.anchor !== next.setup.anchor) {
      // The Alarm screen can re-set the anchor over an open adjustment, which must not undo that.
      this.setDraft({ ...draft, anchor: next.setup.anchor });
    }
  }

  private openDrop(draft: AnchorDraft): void {
    this.setDraft(draft);
    this.reminder.schedule(getReminderDelayMs(draft, this.getWallMs()));
  }

  private clearStoredDrop(): void {
    this.reminder.cancel();
    void this.services.documents.remove(anchorDraftDocument.key);
  }

  private setDraft(draft: AnchorDraft): void {
    this.store.setState({ draft, validationError: null });
    if (draft.kind === 'drop') void this.services.documents.write(anchorDraftDocument, draft);
  }

  private getSetup(): AnchorSetup | null {
    const { draft } = this.store.getState();
    return draft && getDraftSetup(draft);
  }

  private isWatchRunning(): boolean {
    return this.services.watch.store.getState().state !== null;
  }

  private getWallMs(): number {
    return this.services.ports.clock.read().wallMs;
  }
}
