<resources>
    <string name="today">오늘</string>
    <string name="bow">절하기</string>
    <string name="meditate">명상</string>
    <string name="start">시작</string>
    <string name="done">완료</string>
    <string name="yes">예</string>
    <string name="no">아니요</string>
    <string name="target">목표</string>
    <string name="lower_target">목표 낮추기</string>
    <string name="raise_target">목표 높이기</string>
    <string name="calibrate">동작 보정</string>
    <string name="recalibrate">다시 보정</string>
    <string name="join_palms">합장해 주세요</string>
    <string name="hold_until_tap">진동이 올 때까지 유지하세요</string>
    <string name="of_target">목표 %1$s배</string>
    <string name="count_of_target">%2$s배 중 %1$s배</string>
    <string name="subtract_bow">1배 빼기</string>
    <string name="add_bow">1배 더하기</string>
    <string name="pause">일시정지</string>
    <string name="paused">잠시 멈춤</string>
    <string name="resume">계속</string>
    <string name="finish">마치기</string>
    <string name="recovered">횟수를 복구했습니다</string>
    <string name="continue_session">이어서</string>
    <string name="save">저장</string>
    <string name="prompt">절하고 계신가요?</string>
    <string name="target_reached">목표 달성</string>
    <string name="saved">저장했습니다</string>
    <string name="saved_after_rest">쉬는 동안 저장됨</string>
    <string name="heart_rate">심박수 %1$d</string>
    <string name="continue_in_new_session">새 기록으로 이어서 하기</string>
    <string name="hold_three_seconds">3초 동안 그대로 계세요</string>
    <string name="bow_three_times">세 번 절해 주세요</string>
    <string name="bow_as_usual">평소 하시던 대로</string>
    <string name="calibration_progress">3배 중 %1$d배 기록됨</string>
    <string name="calibration_saved">보정을 마쳤습니다</string>
    <string name="calibration_saved_hint">이제 내 동작에 맞춰\n절을 셉니다</string>
    <string name="calibration_failed">인식하지 못했습니다</string>
    <string name="calibration_failed_hint">세 번 모두 같은 동작으로\n절해 주세요</string>
    <string name="retry">다시 시도</string>
    <string name="remaining">남은 시간 %1$s</string>
    <string name="no_sound">소리 없음</string>
    <string name="volume">음량 %1$d</string>
    <string name="end">마치기</string>
    <string name="end_meditation">명상을 마칠까요?</string>
    <string name="meditation_complete">명상 완료</string>
    <string name="time_sat">명상한 시간</string>
    <string name="complication">합장 열기. 오늘 %1$s배</string>
    <string name="complication_name">오늘의 절</string>
    <string name="subtract_minute">1분 줄이기</string>
    <string name="add_minute">1분 늘리기</string>
    <string name="lower_volume">음량 낮추기</string>
    <string name="raise_volume">음량 높이기</string>
    <string name="practice_in_progress">수행 중</string>
    <string name="storage_full">저장 공간 부족</string>
    <string name="heart_rate_off">심박수 꺼짐</string>
    <string name="heart_rate_off_hint">절은 그대로 셉니다.\n심박수도 기록하려면\n설정에서 허용해 주세요.</string>
    <string name="notifications_off">알림 꺼짐</string>
    <string name="notifications_off_hint">수행은 계속 기록되지만\n시계 화면에 돌아가기\n아이콘이 뜨지 않습니다.</string>
    <string name="settings">설정</string>
    <string name="ok">확인</string>

    <plurals name="unclear_motions">
        <item quantity="other">불확실한 동작 %1$d번</item>
    </plurals>
    <plurals name="prompt_review">
        <item quantity="other">절로 셀까요?</item>
    </plurals>
    <plurals name="minute_unit">
        <item quantity="other">분</item>
    </plurals>
    <plurals name="minutes_left">
        <item quantity="other">분 남음</item>
    </plurals>
</resources>
