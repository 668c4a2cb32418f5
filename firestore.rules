rules_version = '2';

// Whatever is not allowed here is denied: all deletes, all client access to
// crash reports, and all client writes to users, assets and templates.
// The limits repeat src/domain/limits.ts. Rules cannot loop, so the app's
// schemas check list elements, on save and on read.
service cloud.firestore {
  match /databases/{database}/documents/companies/{companyId} {

    // Who is asking

    function hasCompanyClaim() {
      return request.auth != null && request.auth.token.get('companyId', null) == companyId;
    }

    // The only document that a rule reads. A batch of any size pays for it once.
    function profile() {
      return get(/databases/$(database)/documents/companies/$(companyId)/users/$(request.auth.uid)).data;
    }

    function isMember() {
      return hasCompanyClaim() && profile().get('active', false) == true;
    }

    // A token lasts an hour, so the profile must hold the same role.
    function holds(role) {
      return role in request.auth.token.get('roles', [])
        && role in profile().get('roles', []);
    }

    function isOperator() { return isMember() && holds('operator'); }
    function isFitter() { return isMember() && holds('fitter'); }
    function isCrew() { return isMember() && (holds('operator') || holds('fitter')); }
    function owns(field) { return resource.data[field] == request.auth.uid; }

    // Values

    function isText(v, max) { return v is string && v.size() <= max; }
    function isFilled(v, max) { return v is string && v != '' && v.size() <= max; }
    function isId(v) { return isFilled(v, 128); }
    function isNote(v) { return isFilled(v, 1000); }
    function isList(v, max) { return v is list && v.size() <= max; }
    // NaN is a number, but is not within both ends.
    function isWithin(v, min, max) { return v is number && v >= min && v <= max; }
    // Not `is int`: JavaScript's -0 arrives as a float.
    function isWhole(v, min, max) { return isWithin(v, min, max) && v == int(v); }
    function isSmu(v) { return isWithin(v, 0, 999999); }
    function isVersion(v) { return isWhole(v, 0, 1000000000); }
    // A phone's clock can be wrong by any amount.
    function isMoment(v) { return v is timestamp && v >= timestamp.value(0); }

    function hasValidPlace(d) {
      return isWithin(d.get('lat', 0), -90, 90) && isWithin(d.get('lng', 0), -180, 180);
    }

    // Writes

    function changed() { return request.resource.data.diff(resource.data).affectedKeys(); }

    // What every new record carries, and no field beyond `fields`.
    function isSigned(d, id, author, fields) {
      return d[author] == request.auth.uid
        && d.id == id && isId(id)
        && isText(d.authorName, 200)
        && d.syncedAt == request.time
        && d.keys().hasOnly(fields.concat(['id', author, 'authorName', 'syncedAt']));
    }

    // The same record again, after a lost reply.
    function isReplay(author) {
      return owns(author)
        && changed().hasOnly(['syncedAt'])
        && request.resource.data.syncedAt == request.time;
    }

    function isNewEdit(edit) {
      return edit.keys().hasOnly(['id', 'at']) && isId(edit.id) && edit.at == request.time;
    }

    // What the office publishes

    match /users/{uid} {
      // Even when inactive, so that the app can tell why it is refused.
      allow get: if hasCompanyClaim() && request.auth.uid == uid;
    }

    match /assets/{id} {
      allow read: if isCrew();
    }

    match /templates/{id} {
      allow read: if isCrew();
    }

    match /jobs/{id} {
      function isProgress(d) {
        let keys = changed();
        return keys.hasOnly(['status', 'percentComplete', 'holdNote', 'completedAt', 'lastEdit', 'updatedAt'])
          && isNewEdit(d.lastEdit)
          && d.status in ['assigned', 'in_progress', 'on_hold', 'completed']
          && isWhole(d.percentComplete, 0, 100)
          && (d.status != 'on_hold' && !('holdNote' in keys) || isNote(d.holdNote))
          && (d.status == 'completed'
            ? d.percentComplete == 100 && isMoment(d.completedAt)
            : !('completedAt' in keys));
      }

      // Unlike ==, diff() takes the office's 2.0 and a phone's 2 for one value.
      function isSame(a, b) { return {'v': a}.diff({'v': b}).affectedKeys().size() == 0; }

      // An empty slice is an error, so the first and last task are guarded.
      function finishesOnly(i, before, after) {
        let count = before.size();
        return after is list && after.size() == count
          && i is int && i >= 0 && i < count
          && (i == 0 || isSame(after[0:i], before[0:i]))
          && (i == count - 1 || isSame(after[i + 1:count], before[i + 1:count]))
          && after[i].diff(before[i]).affectedKeys().hasOnly(['status'])
          && after[i].status == 'done';
      }

      function isTaskDone(d) {
        let keys = changed();
        return keys.hasOnly(['tasks', 'editedTask', 'lastEdit', 'updatedAt'])
          && (!('lastEdit' in keys) || isNewEdit(d.lastEdit))
          && finishesOnly(d.editedTask, resource.data.tasks, d.tasks);
      }

      allow get: if isCrew();
      allow list: if isCrew() && (owns('assignedTo') || resource.data.status == 'completed');
      allow update: if isFitter() && owns('assignedTo')
        && request.resource.data.updatedAt == request.time
        && (isProgress(request.resource.data) || isTaskDone(request.resource.data));
    }

    // What phones record

    match /prestarts/{id} {
      function isPrestart(d) {
        return isSigned(d, id, 'userId', ['assetId', 'templateId', 'templateVersion', 'answers',
            'startSmu', 'lowSmuReason', 'submittedAt', 'lat', 'lng'])
          && isId(d.assetId)
          && isId(d.templateId)
          && isVersion(d.templateVersion)
          && isList(d.answers, 500) && d.answers.size() > 0
          && isSmu(d.startSmu)
          && (!('lowSmuReason' in d) || isNote(d.lowSmuReason))
          && isMoment(d.submittedAt)
          && hasValidPlace(d);
      }

      allow read: if isCrew();
      allow create: if isOperator() && isPrestart(request.resource.data);
      allow update: if isOperator() && isReplay('userId');
    }

    match /shifts/{id} {
      function isOpening(d) {
        return isSigned(d, id, 'userId', ['prestartId', 'assetId', 'status', 'startAt',
            'startSmu', 'lowSmuReason'])
          && isId(d.prestartId)
          && isId(d.assetId)
          && d.status == 'open'
          && isMoment(d.startAt)
          && isSmu(d.startSmu)
          && (!('lowSmuReason' in d) || isNote(d.lowSmuReason));
      }

      function isCorrection(d) {
        return changed().hasOnly(['startSmu', 'originalStartSmu', 'correctionReason', 'lastEdit', 'syncedAt'])
          && isSmu(d.startSmu)
          && isNote(d.correctionReason)
          && d.originalStartSmu == resource.data.get('originalStartSmu', resource.data.startSmu);
      }

      function isClose(d) {
        return changed().hasOnly(['status', 'finishSmu', 'endAt', 'lastEdit', 'syncedAt'])
          && d.status == 'closed'
          && isSmu(d.finishSmu) && d.finishSmu >= d.startSmu
          && isMoment(d.endAt) && d.endAt >= d.startAt;
      }

      function isEditOfOpenShift(d) {
        return owns('userId')
          && resource.data.status == 'open'
          && d.syncedAt == request.time
          && isNewEdit(d.lastEdit)
          && (isCorrection(d) || isClose(d));
      }

      allow read: if isCrew();
      allow create: if isOperator() && isOpening(request.resource.data);
      allow update: if isOperator() && (isReplay('userId') || isEditOfOpenShift(request.resource.data));
    }

    match /defects/{id} {
      function isDefect(d) {
        return isSigned(d, id, 'raisedBy', ['assetId', 'description', 'severity', 'status',
            'componentId', 'photoIds', 'createdAt', 'jobId', 'prestartId', 'sheetId',
            'sourceItemId', 'repeatOf', 'lat', 'lng'])
          && isId(d.assetId)
          && isText(d.description, 500) && d.description.size() >= 10
          && d.severity in ['low', 'medium', 'high', 'critical']
          && d.status == 'open'
          && isList(d.photoIds, 6)
          && isMoment(d.createdAt)
          && (!('componentId' in d) || isId(d.componentId))
          && (!('jobId' in d) || isId(d.jobId))
          && (!('prestartId' in d) || isId(d.prestartId))
          && (!('sheetId' in d) || isId(d.sheetId))
          && (!('sourceItemId' in d) || isId(d.sourceItemId))
          && (!('repeatOf' in d) || isId(d.repeatOf))
          && hasValidPlace(d);
      }

      allow read: if isCrew();
      allow create: if isCrew() && isDefect(request.resource.data);
      allow update: if isCrew() && isReplay('raisedBy');
    }

    match /serviceSheets/{id} {
      function isSheet(d) {
        return isSigned(d, id, 'userId', ['taskId', 'jobId', 'assetId', 'taskTitle', 'state',
            'answers', 'completedAt', 'templateId', 'templateVersion', 'notes', 'smu', 'smuTakenAt',
            'photoIds'])
          && isId(d.taskId)
          && isId(d.jobId)
          && isId(d.assetId)
          && isText(d.taskTitle, 500)
          && d.state == 'complete'
          && isList(d.answers, 500)
          && isList(d.photoIds, 6)
          && isMoment(d.completedAt)
          && (!('templateId' in d) || isId(d.templateId))
          && isVersion(d.get('templateVersion', 0))
          && isText(d.get('notes', ''), 5000)
          && isSmu(d.get('smu', 0))
          && (!('smuTakenAt' in d) || isMoment(d.smuTakenAt));
      }

      allow read: if isCrew();
      allow create: if isFitter() && isSheet(request.resource.data);
      allow update: if isFitter() && isReplay('userId');
    }

    match /timeEntries/{id} {
      function isTimeEntry(d) {
        return isSigned(d, id, 'userId', ['jobId', 'startAt', 'endAt', 'minutes', 'source'])
          && isId(d.jobId)
          && isMoment(d.startAt)
          && isMoment(d.endAt) && d.endAt >= d.startAt
          && d.source in ['timer', 'manual']
          && isWhole(d.minutes, d.source == 'timer' ? 0 : 1, 720);
      }

      allow get: if isCrew() && resource == null;
      allow read: if isFitter() || isCrew() && owns('userId');
      allow create: if isFitter() && isTimeEntry(request.resource.data);
      allow update: if isFitter() && isReplay('userId');
    }

    match /photos/{id} {
      // An issue report's screenshot follows the report's own rules.
      function maySend(d) { return d.ownerType == 'issue' ? isMember() : isCrew(); }

      function isPhoto(d) {
        return isSigned(d, id, 'userId', ['ownerType', 'ownerId', 'width', 'height',
            'createdAt', 'remoteUrl', 'uploadState'])
          && d.ownerType in ['prestart', 'defect', 'sheet', 'issue']
          && isId(d.ownerId)
          && isWhole(d.width, 1, 1600) && isWhole(d.height, 1, 1600)
          && isMoment(d.createdAt)
          && isFilled(d.remoteUrl, 4096)
          && d.uploadState == 'uploaded';
      }

      allow get: if isMember()
        && (resource == null || owns('userId') || resource.data.ownerType != 'issue' && isCrew());
      allow create: if maySend(request.resource.data) && isPhoto(request.resource.data);
      allow update: if maySend(request.resource.data) && isReplay('userId');
    }

    match /issueReports/{id} {
      function isIssueReport(d) {
        return isSigned(d, id, 'userId', ['text', 'photoId', 'appVersion', 'device',
            'diagnostics', 'createdAt'])
          && isFilled(d.text, 5000)
          && (!('photoId' in d) || isId(d.photoId))
          && isText(d.appVersion, 200)
          && isText(d.device, 200)
          && isText(d.diagnostics, 5000)
          && isMoment(d.createdAt);
      }

      allow get: if isMember() && (resource == null || owns('userId'));
      allow create: if isMember() && isIssueReport(request.resource.data);
      allow update: if isMember() && isReplay('userId');
    }
  }
}
