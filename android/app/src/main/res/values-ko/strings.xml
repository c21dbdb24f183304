<resources>
    <string name="health_rationale_title">헬스 커넥트 사용 안내</string>
    <string name="health_rationale_body">합장은 절을 운동으로, 명상을 마음챙김 시간으로 저장합니다.\n\n시작과 끝 시각만 저장하며 아무것도 읽어 오지 않습니다. 합장에서 기록을 삭제하면 헬스 커넥트에서도 삭제됩니다.\n\n헬스 커넥트의 데이터는 서버로 보내거나 광고에 쓰지 않습니다. 저장은 언제든지 끌 수 있고, 합장의 기록은 그대로 보관됩니다.</string>
    <string name="health_rationale_close">닫기</string>
</resources>
