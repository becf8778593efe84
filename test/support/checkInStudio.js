import { buildAttendanceWrite, buildPaymentChange } from '../../domain/checkIn/attendanceWrites';
import { getRosterEntry } from '../../domain/checkIn/roster';
import { buildUndoWrite } from '../../domain/checkIn/undo';
import { splitFullName } from '../../domain/members';
import { buildClassTemplate, buildMember, buildSession, buildWrite } from '../../dev/writeBuilders';
import { MemoryStudio } from './memoryStudio';

export const STARTS_AT = '2027-01-07T18:00:00.000Z';

/** A studio with one live session, changed by the writes that the check-in screen builds. */
export class CheckInStudio extends MemoryStudio {
  fixedNow = '2027-01-07T18:05:00.000Z';

  constructor(sessionFields = {}) {
    super();
    this.templateId = this.applyWrite(buildClassTemplate());
    this.sessionId = this.applyWrite(
      buildSession(STARTS_AT, { templateId: this.templateId, ...sessionFields }),
    );
  }

  get session() {
    return this.records.get('sessions', this.sessionId);
  }

  addMember(name = 'Ben Okafor', fields = {}) {
    return this.applyWrite(buildMember({ ...splitFullName(name), ...fields }));
  }

  addRegular(name, fields = {}) {
    return this.addMember(name, { assignedTemplateIds: [this.templateId], ...fields });
  }

  addBookedMember(name) {
    const memberId = this.addMember(name);
    this.updateSession({ bookMemberIds: [memberId] });
    return memberId;
  }

  updateSession(fields) {
    this.applyWrite(buildWrite('sessions.update', this.sessionId, fields));
  }

  getEntry(memberId) {
    return getRosterEntry(this.records, this.session, memberId);
  }

  /** Applies an AttendanceChange and returns its RosterAction. */
  applyChange(memberId, change, author) {
    const before = this.getEntry(memberId);
    this.applyWrite(buildAttendanceWrite(before, change), author);
    return { before, after: this.getEntry(memberId), isNewMember: false };
  }

  recordPayment(memberId, method, { amount = 800, timing = null, author } = {}) {
    return this.applyChange(
      memberId,
      buildPaymentChange(this.session, { method, amount, timing }),
      author,
    );
  }

  undoAction(action, author = this.owner) {
    this.applyWrite(buildUndoWrite(this.records, action, author.role === 'owner'), author);
  }
}
